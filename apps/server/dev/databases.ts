import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { describeError } from '../runtime/logging';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/hardhat_ready_dev';
const CONNECTION_TIMEOUT_MS = 5_000;

export class DatabaseUnreachableError extends Error {}

/** Takes only the server and login from DATABASE_URL, so test data cannot reach its database. */
function getDatabaseUrl(databaseName: string): string {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url) throw new DatabaseUnreachableError('DATABASE_URL is not a valid URL');
  url.pathname = databaseName;
  return url.href;
}

export async function runWithAdminClient<Result>(
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL (${describeError(error).reason}): start it or set DATABASE_URL`,
    );
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await runWithAdminClient(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0)
      await client.query(`create database ${client.escapeIdentifier(databaseName)}`);
  });
  return getDatabaseUrl(databaseName);
}

export async function createTemporaryDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const databaseName = `hardhat_ready_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(databaseName),
    drop: () =>
      runWithAdminClient(async (client) => {
        await client.query(`drop database ${client.escapeIdentifier(databaseName)} with (force)`);
      }),
  };
}
