import { API_PATHS } from '@hardhat-ready/api-contract';
import type { Pack } from '@hardhat-ready/content';
import express from 'express';
import getPort from 'get-port';
import { connectDatabase, type Database } from '../db/client';
import { ensureServerBuild } from './build';
import { startWithCleanup } from './cleanup';
import { createTemporaryDatabase } from './databases';
import { startHttpServer } from './httpServer';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { startNextProcess, type Environment, type NextProcess } from './nextProcess';
import { PaymentProviderStandIn } from './payments/provider';
import { createPaymentRouter, PROVIDER_COMMANDS_PATH } from './payments/routes';
import { generateSecrets, type Secrets } from './secrets';
import { seedPacks } from './seed';

export interface TestServerOptions {
  /** Stored before any request, without the publishing checks. */
  packs?: Pack[];
  /** Overrides of the server's configuration. An empty string unsets a variable. */
  environment?: Environment;
}

export interface TestServer extends NextProcess {
  databaseUrl: string;
  database: Database;
  secrets: Secrets;
  /** Newest first. */
  mail: CaughtMail[];
  paymentProvider: PaymentProviderStandIn;
  /** Starts another process with the same configuration. The server's `stop` also stops it. */
  startInstance(environment?: Environment): Promise<NextProcess>;
}

/** Starts the production build on a new database, with no proxy in front of it. */
export function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  return startWithCleanup(async (defer) => {
    await ensureServerBuild();
    const temporaryDatabase = await createTemporaryDatabase();
    defer(temporaryDatabase.drop);
    // `pool.end` resolves before its sockets close, so dropping the database can still end one.
    const database = connectDatabase(temporaryDatabase.url, () => {});
    defer(() => database.$client.end());
    const mailCatcher = await startMailCatcher();
    defer(mailCatcher.stop);
    const providerApp = express();
    const providerServer = await startHttpServer(providerApp);
    defer(providerServer.stop);

    const secrets = generateSecrets();
    const port = await getPort();
    const url = `http://127.0.0.1:${port}`;
    const paymentProvider = new PaymentProviderStandIn(
      secrets.PAYMENT_PROVIDER_SECRET,
      url + API_PATHS.billingEvents,
    );
    providerApp.use(createPaymentRouter(paymentProvider, providerServer.url));

    const environment = {
      ...secrets,
      DATABASE_URL: temporaryDatabase.url,
      PUBLIC_URL: url,
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'accounts@example.test',
      TRUSTED_PROXY_COUNT: '0',
      PAYMENT_PROVIDER_URL: providerServer.url + PROVIDER_COMMANDS_PATH,
      LOG_LEVEL: 'fatal',
      ...options.environment,
    };
    const startInstance = async (
      overrides?: Environment,
      instancePort?: number,
    ): Promise<NextProcess> => {
      const instance = await startNextProcess(
        'start',
        { ...environment, ...overrides },
        instancePort,
      );
      defer(instance.stop);
      return instance;
    };
    const { processId } = await startInstance({}, port);
    await seedPacks(database, options.packs ?? []);

    return {
      url,
      processId,
      databaseUrl: temporaryDatabase.url,
      database,
      secrets,
      mail: mailCatcher.messages,
      paymentProvider,
      startInstance,
    };
  });
}
