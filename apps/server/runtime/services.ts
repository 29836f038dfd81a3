import { createTransport, type Transporter } from 'nodemailer';
import { pino, type Logger } from 'pino';
import { connectDatabase, type Database } from '../db/client';
import { createPackCache, type PackCache } from '../packs/cache';
import { parseConfig, type Config } from './config';

export interface Services {
  config: Config;
  logger: Logger;
  database: Database;
  mailer: Transporter;
  packCache: PackCache;
}

// Next.js evaluates a module once per bundle, so a module variable would not be one per process.
const processState = globalThis as { hardhatReadyServices?: Services };

function createServices(): Services {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const database = connectDatabase(config.DATABASE_URL, (error) => {
    logger.warn({ reason: error.message }, 'Database connection lost');
  });
  return {
    config,
    logger,
    database,
    mailer: createTransport(config.SMTP_URL),
    packCache: createPackCache(database),
  };
}

export function getServices(): Services {
  processState.hardhatReadyServices ??= createServices();
  return processState.hardhatReadyServices;
}
