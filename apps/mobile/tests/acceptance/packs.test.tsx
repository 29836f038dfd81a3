import { screen } from '@testing-library/react-native';
import { createPackDevice } from '../support/packs';
import { advanceTime, mountApp, pressControl } from '../support/renderApp';

test('acceptance check 11: a download cut at 95% fails after 30 s, and Retry completes it', async () => {
  const app = await mountApp(createPackDevice());
  const { server } = app.services.packs;
  await pressControl(/^Study language/);
  server.stallPercent = 95;
  await pressControl('Download Română');
  await advanceTime(29_000);
  expect(screen.getByText('Downloading')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByText('Download failed')).toBeOnTheScreen();
  expect(screen.getByText(/^95% of /)).toBeOnTheScreen();

  server.stallPercent = 100;
  await pressControl('Retry Română');
  expect(screen.getByText('Downloaded')).toBeOnTheScreen();
});
