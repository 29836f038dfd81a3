import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { App } from '@/App';
import { useStores } from '@/contexts/AppContext';
import { createDevControls } from '@/dev/devControls';
import { createDevice, launchStores } from './device';

export const PRESS_EVENT = { nativeEvent: { pageX: 0, pageY: 0 } };
const PRESS_INTERVAL_MS = 350;

function StoresProbe({ onStores }) {
  const stores = useStores();
  useEffect(() => onStores(stores), [onStores, stores]);
  return null;
}

/** Runs timers and pending promises for `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the app on whatever `device` has stored. */
export async function mountApp(device = createDevice()) {
  let stores;
  render(
    <App services={device.services}>
      <StoresProbe
        onStores={(value) => {
          stores = value;
        }}
      />
    </App>,
  );
  await advanceTime();
  await advanceTime();
  return { ...device, ...createDevControls(device.devSettings, device.services, stores) };
}

/** Mounts the app past onboarding. `prepare` runs first, on an earlier launch with no screens. */
export async function renderApp({ device = createDevice(), plan, prepare } = {}) {
  const earlierLaunch = await launchStores(device);
  earlierLaunch.stores.settings.getState().update({ hasCompletedOnboarding: true });
  if (plan) await earlierLaunch.setEntitlement(plan);
  await prepare?.(earlierLaunch);
  await earlierLaunch.stores.storage.flush();
  return mountApp(device);
}

/** Kills the app and launches it again `downtimeMs` later. */
export async function restartApp(app, downtimeMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  return mountApp({
    storageBackend: app.storageBackend,
    devSettings: app.devSettings,
    services: app.services,
  });
}

/** Sends the app to the background, where no timer runs, and returns after `durationMs`. */
export async function backgroundApp(app, durationMs) {
  await act(async () => app.services.lifecycle.setForeground(false));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => app.services.lifecycle.setForeground(true));
  await advanceTime();
}

/** Presses with no pause afterwards, as the first half of a double tap. */
export function pressWithoutDelay(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }), PRESS_EVENT);
}

export async function pressControl(name, role = 'button') {
  pressWithoutDelay(name, role);
  await advanceTime(PRESS_INTERVAL_MS);
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name), PRESS_EVENT);
  await advanceTime(PRESS_INTERVAL_MS);
}

export async function openMenuItem(name) {
  await pressControl('Menu');
  await pressControl(name, 'link');
}
