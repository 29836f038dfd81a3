import { MemoryKeyValueStore } from '@/dev/fakes/MemoryKeyValueStore';
import { createDeviceAccountServices } from '@/services/account/accountServices';
import { createDevice } from '../support/device';

const BASE_URL = 'https://api.example.test';
export const EMAIL = 'candidate@example.test';
export const NO_PLAN = { userId: 'user-1', plan: 'none', status: 'expired', expiresAt: null };
export const LIFETIME = { userId: 'user-1', plan: 'lifetime', status: 'active', expiresAt: null };

export function createReply(body, status = 200) {
  return { ok: status < 400, status, headers: new Map(), json: async () => body };
}

export function createErrorReply(error, status) {
  return createReply({ error, message: 'From the fake server' }, status);
}

export function createProxyErrorReply() {
  return { ...createReply(undefined, 502), json: async () => JSON.parse('<h1>Bad Gateway</h1>') };
}

export function createPendingPromise() {
  return new Promise(() => {});
}

/** Replaces `fetch` with the routes of docs/api.md. A test overrides entries of `routes`. */
function installFakeServer() {
  let tokenCount = 1;
  const server = { entitlement: NO_PLAN, accessToken: 'access-1', requests: [] };
  const requireToken = (getBody) => (request) =>
    request.headers.Authorization === `Bearer ${server.accessToken}`
      ? createReply(getBody())
      : createErrorReply('unauthorized', 401);

  server.routes = {
    'POST /oauth/token': () => {
      server.accessToken = `access-${++tokenCount}`;
      return createReply({
        access_token: server.accessToken,
        refresh_token: `refresh-${tokenCount}`,
      });
    },
    'POST /oauth/revoke': () => createReply({}),
    'GET /account': requireToken(() => ({ userId: 'user-1', email: EMAIL })),
    'DELETE /account': requireToken(() => undefined),
    'GET /billing/plans': () =>
      createReply({
        plans: [{ id: 'lifetime', priceMinor: 1499, currency: 'GBP' }],
        isPurchaseAvailable: true,
      }),
    'GET /billing/entitlement': requireToken(() => server.entitlement),
    'POST /billing/checkouts': requireToken(() => ({ checkoutId: '1', url: `${BASE_URL}/pay` })),
    'GET /billing/checkouts/1': requireToken(() => ({
      checkoutId: '1',
      status: server.entitlement === NO_PLAN ? 'pending' : 'confirmed',
    })),
  };
  server.listRequests = (route) => server.requests.filter((request) => request.route === route);
  globalThis.fetch = async (url, request) => {
    const route = `${request.method} ${new URL(url).pathname}`;
    server.requests.push({ route, ...request });
    return server.routes[route](request);
  };
  return server;
}

/** A phone with the production account and billing services, on a fake server and browser. */
export function createServerDevice({ isSignedIn = true } = {}) {
  const server = installFakeServer();
  const secureStorage = new MemoryKeyValueStore();
  if (isSignedIn) {
    const session = { email: EMAIL, accessToken: 'access-1', refreshToken: 'refresh-1' };
    secureStorage.values.set('session', JSON.stringify(session));
  }
  const browser = {
    createRedirectUri: (path) => `hardhatready://${path}`,
    openPage: jest.fn(async () => null),
  };
  const services = createDeviceAccountServices(BASE_URL, secureStorage, browser);
  return { ...createDevice(services), server, browser, secureStorage };
}

export function getCheckoutRedirect(result) {
  return `hardhatready://billing?result=${result}`;
}
