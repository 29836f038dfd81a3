import { TEST_LOGIN } from '@hardhat-ready/api-contract/dev';
import { z } from 'zod';
import { DatabaseUnreachableError, ensureDatabase } from './databases';
import { INBOX_PATH, PURCHASES_PATH } from './gateway';
import { listLanAddresses } from './network';
import { loadSecrets } from './secrets';
import { startDevStack } from './stack';

const portSchema = z.coerce.number().int().min(1).max(65535);

async function runDevServer(): Promise<void> {
  const port = portSchema.safeParse(process.env.PORT || 3000).data;
  if (!port) throw new Error(`PORT must be an integer from 1 to 65535, got "${process.env.PORT}"`);

  const stack = await startDevStack({
    port,
    lanAddresses: process.env.LAN_ADDRESS ? [process.env.LAN_ADDRESS] : listLanAddresses(),
    databaseUrl: await ensureDatabase('hardhat_ready_dev'),
    secrets: loadSecrets(),
    nextCommand: 'dev',
    environment: { LOG_LEVEL: process.env.LOG_LEVEL || 'info' },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stack.stop().finally(() => process.exit()));
  }

  console.log(`
Server        http://localhost:${port} (from a phone: ${stack.url})
Mail          http://localhost:${port}${INBOX_PATH}
Purchases     http://localhost:${port}${PURCHASES_PATH}
Test login    ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
Editor token  apps/server/dev/secrets.json
`);
}

runDevServer().catch((error: Error) => {
  console.error(`The server did not start. ${error.message}`);
  // A failed task makes turbo stop the app too, and the app is usable without a database.
  process.exitCode = error instanceof DatabaseUnreachableError ? 0 : 1;
});
