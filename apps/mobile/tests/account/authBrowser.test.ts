import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { deviceAuthBrowser } from '@/services/account/authBrowser';

jest.mock('expo-web-browser');

const REDIRECT_URL = 'hardhatready://billing?result=paid';

/** The browser reports `browserResult` at once, and `lateUrl` reaches the app 200 ms later. */
async function openPage(browserResult, lateUrl) {
  openAuthSessionAsync.mockResolvedValue(browserResult);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    if (lateUrl) setTimeout(() => listener({ url: lateUrl }), 200);
    return { remove() {} };
  });
  const result = deviceAuthBrowser.openPage('https://pay.example.test', 'hardhatready://billing');
  await jest.runAllTimersAsync();
  return result;
}

test('returns a redirect that precedes the foreground event', async () => {
  expect(await openPage({ type: 'success', url: REDIRECT_URL })).toBe(REDIRECT_URL);
});

test('returns a redirect that follows the foreground event', async () => {
  expect(await openPage({ type: 'dismiss' }, REDIRECT_URL)).toBe(REDIRECT_URL);
});

test('returns null when the browser closes with no redirect', async () => {
  expect(await openPage({ type: 'dismiss' })).toBeNull();
});

test('ignores a link to another path', async () => {
  expect(await openPage({ type: 'dismiss' }, 'hardhatready://auth?code=1')).toBeNull();
});
