import { MINUTE_MS } from '@/domain/time';
import { launchStores } from '../support/device';
import {
  createErrorReply,
  createProxyErrorReply,
  createReply,
  createServerDevice,
  getCheckoutRedirect,
  createPendingPromise,
  LIFETIME,
  NO_PLAN,
} from './fakeServer';

const getState = (app) => app.stores.entitlement.getState();
const launchApp = () => launchStores(createServerDevice());

test.each([
  ['a 500', () => createErrorReply('internal_error', 500), 'unexpected'],
  ['a proxy error page', createProxyErrorReply, 'unexpected'],
  ['a malformed reply', () => createReply({ plan: 'none' }), 'unexpected'],
  ['a lost connection', () => Promise.reject(new TypeError('Network request failed')), 'offline'],
  ['15 s with no reply', createPendingPromise, 'timeout'],
])('%s leaves the stored entitlement unchanged', async (_, handleRequest, failure) => {
  const app = await launchApp();
  app.server.entitlement = LIFETIME;
  await getState(app).refresh();
  await app.stores.storage.flush();
  const expectedText = app.storageBackend.values.get('entitlement');
  app.server.routes['GET /billing/entitlement'] = handleRequest;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  const [result] = await Promise.all([
    getState(app).restore(),
    jest.advanceTimersByTimeAsync(15_000),
  ]);

  expect(result).toEqual({ isSuccess: false, failure });
  expect(app.storageBackend.values.get('entitlement')).toBe(expectedText);
});

test('a request is still open after 14,999 ms', async () => {
  const app = await launchApp();
  app.server.routes['GET /billing/entitlement'] = createPendingPromise;

  void getState(app).restore();
  await jest.advanceTimersByTimeAsync(14_999);

  expect(app.server.requests[0].signal.aborted).toBe(false);
});

test('time in the browser does not count towards the timeout', async () => {
  const app = await launchApp();
  app.browser.openPage.mockImplementation(async () => {
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    app.server.entitlement = LIFETIME;
    return getCheckoutRedirect('paid');
  });

  expect((await getState(app).purchase('lifetime')).isSuccess).toBe(true);
});

test.each([
  [getCheckoutRedirect('cancelled'), 'cancelled'],
  [getCheckoutRedirect('refused'), 'refused'],
  [getCheckoutRedirect('paid'), 'pending'],
  [null, 'dismissed'],
])('the redirect %s with no event grants nothing', async (redirectUrl, failure) => {
  const app = await launchApp();
  app.browser.openPage.mockResolvedValue(redirectUrl);

  expect(await getState(app).purchase('lifetime')).toEqual({ isSuccess: false, failure });
  expect(getState(app).entitlement.plan).toBe('none');
});

test('a payment is found when the browser closes with no redirect', async () => {
  const app = await launchApp();
  app.server.entitlement = LIFETIME;

  await getState(app).purchase('lifetime');

  expect(getState(app).entitlement.plan).toBe('lifetime');
});

test('a connection lost after paying starts the confirmation poll', async () => {
  const app = await launchApp();
  app.browser.openPage.mockResolvedValue(getCheckoutRedirect('paid'));
  app.server.routes['GET /billing/checkouts/1'] = () => Promise.reject(new TypeError('Offline'));

  await getState(app).purchase('lifetime');

  expect(getState(app).confirmation).toBe('polling');
});

test('payment_pending starts the confirmation poll and opens no payment page', async () => {
  const app = await launchApp();
  app.server.routes['POST /billing/checkouts'] = () => createErrorReply('payment_pending', 409);

  await getState(app).purchase('lifetime');

  expect(getState(app).confirmation).toBe('polling');
  expect(app.browser.openPage).not.toHaveBeenCalled();
});

test('a lifetime owner gets the plan and no payment page', async () => {
  const app = await launchApp();
  app.server.entitlement = LIFETIME;
  app.server.routes['POST /billing/checkouts'] = () => createErrorReply('lifetime_owned', 409);

  await getState(app).purchase('monthly');

  expect(getState(app).entitlement.plan).toBe('lifetime');
  expect(app.browser.openPage).not.toHaveBeenCalled();
});

test('a foreground check that answers after the purchase does not undo it', async () => {
  const app = await launchApp();
  let sendStaleReply;
  app.server.routes['GET /billing/entitlement'] = jest
    .fn(() => createReply(LIFETIME))
    .mockReturnValueOnce(new Promise((resolve) => (sendStaleReply = resolve)));
  const foregroundCheck = getState(app).refresh();
  app.server.entitlement = LIFETIME;
  await getState(app).purchase('lifetime');

  sendStaleReply(createReply(NO_PLAN));
  await foregroundCheck;

  expect(getState(app).entitlement.plan).toBe('lifetime');
});

test('a successful check that finds no plan relocks lifetime', async () => {
  const app = await launchApp();
  app.server.entitlement = LIFETIME;
  await getState(app).refresh();
  app.server.entitlement = NO_PLAN;

  await getState(app).refresh();

  expect(getState(app).entitlement.plan).toBe('none');
});

test('plans are unavailable when the server has no payment provider', async () => {
  const app = await launchApp();
  app.server.routes['GET /billing/plans'] = () =>
    createReply({ plans: [], isPurchaseAvailable: false });

  expect(await getState(app).loadPlans()).toEqual({ isSuccess: false, failure: 'unavailable' });
});

test('a refresh makes no request when nobody is signed in', async () => {
  const app = await launchStores(createServerDevice({ isSignedIn: false }));

  await getState(app).refresh();

  expect(app.server.requests).toEqual([]);
});
