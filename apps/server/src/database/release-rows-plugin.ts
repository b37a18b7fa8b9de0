import type { KyselyPlugin } from 'kysely';

/**
 * Moves the rows out of pg's result. V8 allocates pg's query callback in the old generation, so the result
 * stays reachable until a full garbage collection, and with it every page that an export has read.
 */
export const releaseRowsPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => Promise.resolve({ ...result, rows: result.rows.splice(0) }),
};
