import { publishPack } from '@hardhat-ready/content/tools';
import { openApp, tapControl } from './app';

/** Uploads `pack` as `npm run publish:pack` does. */
export function publishToStack(stack, pack) {
  const { url: serverUrl, editorToken } = stack;
  return publishPack({ serverUrl, editorToken, packJson: JSON.stringify(pack) });
}

/** Sends the event that the app receives when it returns to the foreground. */
export function returnToForeground(page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Opens the app on `stack`, and the language screen from onboarding. */
export async function openLanguageScreen(page, stack) {
  await openApp(page, {
    settings: { hasCompletedOnboarding: false },
    devSettings: { serverUrl: stack.url },
  });
  await tapControl(page, /^Study language/);
}
