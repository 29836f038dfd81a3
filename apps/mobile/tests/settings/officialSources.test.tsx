import { act, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { DeviceWebPage } from '@/services/DeviceWebPage';
import { createDevice } from '../support/device';
import { describeHardwareBack, pressHardwareBack } from '../support/hardwareBack';
import { openMenuItem, pressControl, renderApp } from '../support/renderApp';

async function openHsePage({ isOffline = false } = {}) {
  const device = createDevice({ WebPage: DeviceWebPage });
  device.devSettings.setState({ isOffline });
  await renderApp({ device });
  await openMenuItem('Official sources');
  await pressControl(/^Construction safety guidance/);
  return device;
}

function getWebViewProps() {
  return screen.UNSAFE_getByType(WebView).props;
}

test('the loading state ends when the page loads', async () => {
  await openHsePage();
  expect(screen.getByText('Opening the page')).toBeOnTheScreen();
  await act(async () => getWebViewProps().onLoad());
  expect(screen.queryByText('Opening the page')).toBeNull();
});

test('a failed load offers another try', async () => {
  await openHsePage();
  await act(async () => getWebViewProps().onError());
  expect(screen.getByText('That page didn’t load')).toBeOnTheScreen();
});

test('offline, a link shows the offline message', async () => {
  await openHsePage({ isOffline: true });
  expect(screen.getByText("You're offline — try again when connected")).toBeOnTheScreen();
});

test('Try again opens the page after reconnection', async () => {
  const { devSettings } = await openHsePage({ isOffline: true });
  await act(async () => devSettings.setState({ isOffline: false }));
  await pressControl('Try again');
  expect(getWebViewProps().source).toEqual({ uri: 'https://www.hse.gov.uk/construction/' });
});

test.each([
  ['https://www.hse.gov.uk/', true],
  ['http://www.hse.gov.uk/', false],
  ['tel:999', false],
])('navigation to %s is allowed: %s', async (url, expected) => {
  await openHsePage();
  expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

describeHardwareBack(() => {
  test('goes back one page after a link was followed', async () => {
    await openHsePage();
    const goBack = jest.fn();
    getWebViewProps().ref.current = { goBack };
    await act(async () => getWebViewProps().onLoad());
    await act(async () => getWebViewProps().onNavigationStateChange({ canGoBack: true }));

    await pressHardwareBack();

    expect(goBack).toHaveBeenCalledTimes(1);
  });

  test('closes the browser from its first page', async () => {
    await openHsePage();
    await act(async () => getWebViewProps().onLoad());

    await pressHardwareBack();

    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
  });
});
