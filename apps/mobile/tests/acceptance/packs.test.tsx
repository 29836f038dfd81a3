import { screen } from '@testing-library/react-native';
import { createPackDevice } from '../support/packs';
import { advanceTime, mountApp, press } from '../support/renderApp';

test('acceptance check 11: a download cut at 95% fails after 30 s, and Retry completes it', async () => {
  const app = await mountApp(createPackDevice());
  const { server } = app.services.packs;
  await press(/^Study language/);
  server.stallPercent = 95;
  await press('Download Română');
  await advanceTime(29_000);
  expect(screen.getByText('Downloading')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByText('Download failed')).toBeOnTheScreen();
  expect(screen.getByText(/^95% of /)).toBeOnTheScreen();

  server.stallPercent = 100;
  await press('Retry Română');
  expect(screen.getByText('Downloaded')).toBeOnTheScreen();
});
