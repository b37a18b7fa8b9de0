import pg from 'pg';
import { expect, test } from 'vitest';
import { createRecordingLogger } from '../../../../test/support/recording-logger';

function logError(error: Error) {
  const { logger, entries } = createRecordingLogger();
  logger.error({ err: error }, 'operation failed');
  return entries[0]?.err;
}

function createDatabaseError(message: string, properties: object) {
  return Object.assign(new pg.DatabaseError(message, 0, 'error'), properties);
}

test('keeps the type, code, stack frames and cause of an error', () => {
  const cause = createDatabaseError('relation "cycles" does not exist', { code: '42P01' });

  expect(logError(new TypeError('query failed', { cause }))).toMatchObject({
    type: 'TypeError',
    message: 'query failed',
    stack: expect.stringContaining('logger.test.ts'),
    cause: { message: 'relation "cycles" does not exist', code: '42P01' },
  });
});

test.each([
  ['a row value in the detail', createDatabaseError('duplicate key', { detail: 'Key (name)=(s3cret)' })],
  ['a value in a data exception', createDatabaseError('invalid uuid: "s3cret"', { code: '22P02' })],
  ['an attached client', Object.assign(new Error('terminated'), { client: { password: 's3cret' } })],
  ['a connection string', new Error('cannot use postgres://user:s3cret@localhost/name')],
  ['an e-mail address in a cause', new Error('failed', { cause: new Error('550 <s3cret@example.com>') })],
])('omits %s', (_name, error) => {
  expect(JSON.stringify(logError(error))).not.toContain('s3cret');
});
