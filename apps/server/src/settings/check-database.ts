import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../database/connection';
import { getErrorMessage, OperatorError } from './operator-error';

/** Throws an OperatorError, with the address but not the password, unless `databaseUrl` accepts a connection. */
export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const address = `${client.host}:${client.port}/${client.database}`;
    throw new OperatorError(
      `cannot connect to PostgreSQL at ${address} (${getErrorMessage(error)}); start it or correct DATABASE_URL`,
    );
  } finally {
    await client.end();
  }
}
