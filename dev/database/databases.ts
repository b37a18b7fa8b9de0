import pg from 'pg';
import { getSetting } from '../settings/get-setting';
import { SetupError } from '../settings/setup-error';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Returns `DATABASE_URL`, or the URL of database `name` on the same PostgreSQL server. */
export function getDatabaseUrl(name?: string): string {
  const setting = getSetting('DATABASE_URL');
  if (!/^postgres(ql)?:\/\//.test(setting) || !URL.canParse(setting)) {
    throw new SetupError('DATABASE_URL must have the form postgres://user:password@host:port/database.');
  }
  const url = new URL(setting);
  if (name !== undefined) url.pathname = encodeURIComponent(name);
  return url.href;
}

function createConnectionError(error: NodeJS.ErrnoException): SetupError {
  const url = new URL(getDatabaseUrl());
  if (url.password !== '') url.password = '***';
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  const reason = error.message || error.code;
  return new SetupError(
    `Cannot connect to PostgreSQL at ${url.href} (${reason}). ` +
      'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.',
  );
}

async function runMaintenanceQuery(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw createConnectionError(error);
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Creates database `name`, as a copy of `templateName` if given, and returns its URL. */
export async function createDatabase(name: string, templateName?: string): Promise<string> {
  const templateClause = templateName === undefined ? '' : `TEMPLATE ${pg.escapeIdentifier(templateName)}`;
  await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)} ${templateClause}`);
  return getDatabaseUrl(name);
}

/** Drops database `name` if it exists, and closes its open connections. */
export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

/** Creates the database that `DATABASE_URL` names unless it exists, and returns its URL. */
export async function ensureNamedDatabase(): Promise<string> {
  const name = decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
  if (name === '') throw new SetupError('DATABASE_URL must end in a database name, e.g. /dishwasher_dev.');
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount === 0 ? createDatabase(name) : getDatabaseUrl();
}
