import { API_PATHS } from '@hardhat-ready/api-contract';
import type { DownloadFault } from '@hardhat-ready/api-contract/dev';
import type { Pack } from '@hardhat-ready/content';
import { buildPacks } from '@hardhat-ready/content/tools';
import express from 'express';
import { connectDatabase } from '../db/client';
import { migrateDatabase } from '../db/migrate';
import { ensureServerBuild } from './build';
import { startWithCleanup } from './cleanup';
import { createTemporaryDatabase } from './databases';
import { createDownloadFaultRouter } from './downloadFaultProxy';
import { mountGateway } from './gateway';
import { startHttpServer } from './httpServer';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { listDevRedirectUris } from './network';
import { startNextProcess, type Environment } from './nextProcess';
import { MIGRATIONS_DIRECTORY } from './paths';
import { PaymentProviderStandIn } from './payments/provider';
import { PROVIDER_COMMANDS_PATH } from './payments/routes';
import { generateSecrets, type Secrets } from './secrets';
import { loadPaidPurchases, seedPacks, seedTestLogin } from './seed';

/** The defaults give an isolated stack on loopback. */
export interface DevStackOptions {
  /** Default: a free port. */
  port?: number;
  /** This computer's addresses. If given, listens on all interfaces; links use the first. */
  lanAddresses?: string[];
  /** Default: a new database, dropped by `stop`. */
  databaseUrl?: string;
  /** Default: new random values. */
  secrets?: Secrets;
  /** Default: the built packs. */
  packs?: Pack[];
  /** Default: `start`, on a production build. Next.js allows one `dev` process per project. */
  nextCommand?: 'dev' | 'start';
  /** Overrides of the server's configuration. */
  environment?: Environment;
}

export interface DevStack {
  url: string;
  editorToken: string;
  /** Newest first. */
  mail: CaughtMail[];
  paymentProvider: PaymentProviderStandIn;
  setDownloadFault(fault: DownloadFault): void;
  stop(): Promise<void>;
}

async function prepareDatabase(
  databaseUrl: string,
  packs: Pack[],
  paymentProvider: PaymentProviderStandIn,
): Promise<void> {
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
  const database = connectDatabase(databaseUrl, console.error);
  try {
    await seedPacks(database, packs);
    await seedTestLogin(database);
    for (const purchase of await loadPaidPurchases(database)) {
      paymentProvider.purchases.set(purchase.purchaseId, purchase);
    }
  } finally {
    await database.$client.end();
  }
}

/** Starts the server, seeded, behind a gateway that also serves the stand-ins. */
export function startDevStack(options: DevStackOptions = {}): Promise<DevStack> {
  const { lanAddresses = [], secrets = generateSecrets(), nextCommand = 'start' } = options;

  return startWithCleanup(async (defer) => {
    if (nextCommand === 'start') await ensureServerBuild();
    let { databaseUrl } = options;
    if (!databaseUrl) {
      const temporaryDatabase = await createTemporaryDatabase();
      defer(temporaryDatabase.drop);
      databaseUrl = temporaryDatabase.url;
    }

    const app = express();
    const gateway = await startHttpServer(
      app,
      options.port,
      lanAddresses.length > 0 ? '0.0.0.0' : '127.0.0.1',
    );
    defer(gateway.stop);
    const publicUrl = `http://${lanAddresses[0] ?? 'localhost'}:${gateway.port}`;

    const mailCatcher = await startMailCatcher();
    defer(mailCatcher.stop);
    const paymentProvider = new PaymentProviderStandIn(
      secrets.PAYMENT_PROVIDER_SECRET,
      gateway.url + API_PATHS.billingEvents,
    );
    await prepareDatabase(databaseUrl, options.packs ?? buildPacks(), paymentProvider);

    const next = await startNextProcess(nextCommand, {
      ...secrets,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: publicUrl,
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'accounts@example.test',
      TRUSTED_PROXY_COUNT: '0',
      REDIRECT_URIS: listDevRedirectUris([...lanAddresses, '127.0.0.1']).join(','),
      PAYMENT_PROVIDER_URL: gateway.url + PROVIDER_COMMANDS_PATH,
      LOG_LEVEL: 'fatal',
      ...options.environment,
    });
    defer(next.stop);

    const downloadFaults = createDownloadFaultRouter(next.url);
    mountGateway(app, gateway.server, {
      publicUrl,
      upstreamUrl: next.url,
      mailCatcher,
      paymentProvider,
      downloadFaultRouter: downloadFaults.router,
    });
    return {
      url: publicUrl,
      editorToken: secrets.EDITOR_TOKEN,
      mail: mailCatcher.messages,
      paymentProvider,
      setDownloadFault: downloadFaults.setFault,
    };
  });
}
