import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or a transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5_000,
    query_timeout: 10_000,
    keepAlive: true,
  });
  // An `error` event with no listener ends the process. The pool emits it only for idle clients.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));
  return drizzle(pool);
}

/** Replaces `database.transaction`, which never releases its client when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(operation);
    client.release();
    return result;
  } catch (error) {
    // Destroys the connection, since its ROLLBACK may have failed too.
    client.release(true);
    throw error;
  }
}
