import { API_PATHS } from '@hardhat-ready/api-contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../dev/testServer';
import { createAccount, requestRefresh, submitSignIn } from './support/accounts';
import { startDatabaseProxy } from './support/databaseProxy';
import { getRedirectParameter, requestWithToken } from './support/http';
import { createTranslationPack } from './support/packs';

const CLIENT_COUNT = 20;
// More restarts than the pool has connections, so that one leak per restart would exhaust it.
const RESTART_COUNT = 12;

const server = await startTestServer({ packs: [createTranslationPack('ro')] });
const proxy = await startDatabaseProxy(server.databaseUrl);
const instance = await server.startInstance({
  DATABASE_URL: `${proxy.databaseUrl}?application_name=proxied`,
});
const account = await createAccount(instance);
afterAll(async () => {
  proxy.stop();
  await server.stop();
});

/** Sends reads and transactions from concurrent clients until `stop` is called. */
function startLoad() {
  const statuses: number[] = [];
  let isRunning = true;
  const clients = Array.from({ length: CLIENT_COUNT }, async (_, index) => {
    while (isRunning) {
      const response = await (index % 2 === 0
        ? requestWithToken(instance, API_PATHS.entitlement, account.accessToken)
        : requestRefresh(instance, account.refreshToken));
      await response.arrayBuffer();
      statuses.push(response.status);
    }
  });
  return {
    statuses,
    async waitForStatus(status: number) {
      const startIndex = statuses.length;
      await expect
        .poll(() => statuses.slice(startIndex).filter((value) => value === status).length)
        .toBeGreaterThan(CLIENT_COUNT);
    },
    async stop() {
      isRunning = false;
      await Promise.all(clients);
    },
  };
}

/** Sends the error that a PostgreSQL shutdown sends, to this instance's connections only. */
function terminateConnections() {
  return server.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'proxied'`);
}

test('recovers from each restart under load and never reports an ended session', async ({
  onTestFinished,
}) => {
  const load = startLoad();
  onTestFinished(load.stop);
  await load.waitForStatus(200);
  for (let restartIndex = 0; restartIndex < RESTART_COUNT; restartIndex += 1) {
    await terminateConnections();
    proxy.stop();
    await load.waitForStatus(500);
    await proxy.resume();
    await load.waitForStatus(200);
  }
  expect(new Set(load.statuses)).toEqual(new Set([200, 500]));
});

describe('while PostgreSQL is down', () => {
  beforeAll(async () => {
    await fetch(instance.url + API_PATHS.manifest);
    await fetch(`${instance.url}/packs/ro/1`);
    proxy.stop();
    return proxy.resume;
  });

  test.each([
    [API_PATHS.health, 503],
    [API_PATHS.liveness, 200],
    [API_PATHS.manifest, 200],
    ['/packs/ro/1', 200],
  ])('%s answers %i', async (path, expectedStatus) => {
    expect((await fetch(instance.url + path)).status).toBe(expectedStatus);
  });

  test('the sign-in form asks the user to try again', async () => {
    expect(getRedirectParameter(await submitSignIn(instance, account.email), 'error')).toBe(
      'unavailable',
    );
  });

  test('an error response does not quote the failed query', async () => {
    expect(await (await requestRefresh(instance, account.refreshToken)).json()).toEqual({
      error: 'internal_error',
      message: 'The request failed; retry later',
    });
  });
});
