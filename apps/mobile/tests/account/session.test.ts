import { createHash } from 'node:crypto';
import { launchStores } from '../support/device';
import {
  createErrorReply,
  createProxyErrorReply,
  createReply,
  createServerDevice,
  EMAIL,
  createPendingPromise,
  LIFETIME,
} from './fakeServer';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const getEmail = (app) => app.stores.account.getState().email;
const getPlan = (app) => app.stores.entitlement.getState().entitlement.plan;
const restore = (app) => app.stores.entitlement.getState().restore();
const getStoredSession = (app) => JSON.parse(app.secureStorage.values.get('session') ?? 'null');

async function launchLifetimeOwner() {
  const app = await launchStores(createServerDevice());
  app.server.entitlement = LIFETIME;
  await restore(app);
  return app;
}

describe('signing in', () => {
  async function signIn({ state } = {}) {
    const app = await launchStores(createServerDevice({ isSignedIn: false }));
    app.server.entitlement = LIFETIME;
    app.browser.openPage.mockImplementation(
      async (url) =>
        `hardhatready://auth?code=code-1&state=${state ?? new URL(url).searchParams.get('state')}`,
    );
    await app.stores.account.getState().signIn('dark');
    return app;
  }

  test('sends the verifier of the S256 challenge', async () => {
    const { browser, server } = await signIn();

    const pageQuery = new URL(browser.openPage.mock.calls[0][0]).searchParams;
    const tokenForm = new URLSearchParams(server.listRequests('POST /oauth/token')[0].body);
    const digest = createHash('sha256').update(tokenForm.get('code_verifier')).digest('base64url');
    expect(pageQuery.get('code_challenge')).toBe(digest);
  });

  test('keeps the tokens in secure storage and nowhere else', async () => {
    const app = await signIn();
    await app.stores.storage.flush();

    expect(getStoredSession(app)).toEqual({
      email: EMAIL,
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    });
    expect([...app.storageBackend.values.values()].join()).not.toMatch(/access-2|refresh-2/);
  });

  test('restores the plan of the account', async () => {
    expect(getPlan(await signIn())).toBe('lifetime');
  });

  test('refuses a redirect with another state', async () => {
    expect(getEmail(await signIn({ state: 'other' }))).toBeNull();
  });
});

describe('after a 401', () => {
  async function launchWithStaleToken() {
    const app = await launchLifetimeOwner();
    app.server.accessToken = 'rotated';
    return app;
  }

  test('concurrent requests share one refresh', async () => {
    const app = await launchWithStaleToken();

    const results = await Promise.all([restore(app), restore(app), restore(app)]);

    expect(results.map((result) => result.isSuccess)).toEqual([true, true, true]);
    expect(app.server.listRequests('POST /oauth/token')).toHaveLength(1);
  });

  test('the rotated refresh token is stored', async () => {
    const app = await launchWithStaleToken();

    await restore(app);

    expect(getStoredSession(app).refreshToken).toBe('refresh-2');
  });

  test('invalid_grant ends the session and keeps the entitlement', async () => {
    const app = await launchWithStaleToken();
    app.server.routes['POST /oauth/token'] = () => createReply({ error: 'invalid_grant' }, 400);

    await restore(app);

    expect([getEmail(app), getPlan(app)]).toEqual([null, 'lifetime']);
  });

  test.each([
    ['a server error', () => createReply({ error: 'server_error' }, 500)],
    ['a lost connection', () => Promise.reject(new TypeError('Network request failed'))],
    ['a timeout', createPendingPromise],
  ])('%s during the refresh keeps the tokens', async (_, handleRequest) => {
    const app = await launchWithStaleToken();
    app.server.routes['POST /oauth/token'] = handleRequest;

    await Promise.all([restore(app), jest.advanceTimersByTimeAsync(15_000)]);

    expect(getStoredSession(app).refreshToken).toBe('refresh-1');
  });

  test('a proxy error page during the refresh is not reported as offline', async () => {
    const app = await launchWithStaleToken();
    app.server.routes['POST /oauth/token'] = createProxyErrorReply;

    expect(await restore(app)).toEqual({ isSuccess: false, failure: 'unexpected' });
  });

  test('a refresh that completes after sign-out stores no tokens', async () => {
    const app = await launchWithStaleToken();
    const issueTokens = app.server.routes['POST /oauth/token'];
    app.server.routes['POST /oauth/token'] = () =>
      app.stores.account.getState().signOut().then(issueTokens);

    await restore(app);

    expect(getStoredSession(app)).toBeNull();
  });
});

test('signing out revokes the refresh token', async () => {
  const app = await launchLifetimeOwner();

  await app.stores.account.getState().signOut();

  expect(app.server.listRequests('POST /oauth/revoke')[0].body).toContain('token=refresh-1');
});

test('signing out removes the session and the entitlement when the server does not answer', async () => {
  const app = await launchLifetimeOwner();
  app.server.routes['POST /oauth/revoke'] = createPendingPromise;

  await app.stores.account.getState().signOut();

  expect([getStoredSession(app), getPlan(app)]).toEqual([null, 'none']);
});

test('a check that completes after sign-out does not bring premium back', async () => {
  const app = await launchLifetimeOwner();
  app.server.routes['GET /billing/entitlement'] = async () => {
    await app.stores.account.getState().signOut();
    return createReply(LIFETIME);
  };

  await app.stores.entitlement.getState().refresh();

  expect(getPlan(app)).toBe('none');
});

test('a failed deletion keeps the session and the entitlement', async () => {
  const app = await launchLifetimeOwner();
  app.server.routes['DELETE /account'] = () => createErrorReply('provider_failed', 502);

  await app.stores.account.getState().deleteAccount();

  expect([getEmail(app), getPlan(app)]).toEqual([EMAIL, 'lifetime']);
});

test('the app launches when secure storage cannot be read', async () => {
  const device = createServerDevice();
  device.secureStorage.getItem = () => Promise.reject(new Error('Keystore failure'));

  const app = await launchStores(device);

  expect(app.stores.status.getState().loadState).toBe('ready');
});
