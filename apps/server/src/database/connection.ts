import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import { releaseRowsPlugin } from './release-rows-plugin';
import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const POOL_SIZE = 12;
export const CONNECTION_TIMEOUT_MS = 10_000;

function createTypeParsers(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  // By default a date becomes midnight in the process's time zone, and bigint and numeric become strings.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

export function connectDatabase(databaseUrl: string, onConnectionError: (error: Error) => void): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
    // JIT takes longer to compile the largest of these queries than PostgreSQL takes to run them.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits the hook, despite its type.
    onConnect: (client) => client.query('set jit = off'),
  });
  // An `error` event without a listener ends the process. The pool listens only to its idle clients.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', onConnectionError);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [releaseRowsPlugin, new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
