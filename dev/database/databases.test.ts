import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, expect, test, vi } from 'vitest';
import { ensureNamedDatabase, getDatabaseUrl } from './databases';

afterEach(() => vi.unstubAllEnvs());

async function getClosedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('the URL of another database keeps the server and the options of DATABASE_URL', () => {
  vi.stubEnv('DATABASE_URL', 'postgres://user:secret@127.0.0.1:6543/main?sslmode=disable');

  expect(getDatabaseUrl('other')).toBe('postgres://user:secret@127.0.0.1:6543/other?sslmode=disable');
});

test('refuses a DATABASE_URL without a scheme', () => {
  vi.stubEnv('DATABASE_URL', 'localhost:5432/main');

  expect(() => getDatabaseUrl()).toThrow('DATABASE_URL must have the form postgres://');
});

test('an unreachable PostgreSQL gives the address, without its password, and the setting', async () => {
  const port = await getClosedPort();
  vi.stubEnv('DATABASE_URL', `postgres://user:secret@127.0.0.1:${port}/main`);

  await expect(ensureNamedDatabase()).rejects.toThrow(
    `Cannot connect to PostgreSQL at postgres://user:***@127.0.0.1:${port}/main ` +
      `(connect ECONNREFUSED 127.0.0.1:${port}). Start PostgreSQL, or set DATABASE_URL`,
  );
});
