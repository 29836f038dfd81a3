import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

/** Applies pending migrations. The advisory lock serialises instances that start together. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
