import path from 'node:path';
import { deleteExpiredRows } from '../db/cleanup';
import { migrateDatabase } from '../db/migrate';
import { describeError } from './logging';
import { getServices } from './services';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

function scheduleCleanup(): void {
  const { database, logger } = getServices();
  setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => {
      logger.error(describeError(error), 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS).unref();
}

/** Validates the configuration and migrates the database. Exits with code 1 if either fails. */
export async function initializeServer(): Promise<void> {
  try {
    const { config, logger } = getServices();
    await migrateDatabase(config.DATABASE_URL, path.join(process.cwd(), 'db/migrations')).catch(
      (error: unknown) => {
        throw new Error(`Migrating DATABASE_URL failed: ${describeError(error).reason}`);
      },
    );
    scheduleCleanup();
    logger.info({ hasPaymentProvider: Boolean(config.PAYMENT_PROVIDER_URL) }, 'Server started');
  } catch (error) {
    console.error(describeError(error).reason);
    process.exit(1);
  }
}
