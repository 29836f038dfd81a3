import { publishPack } from '@hardhat-ready/content/tools';

/** Uploads `pack` as `npm run publish:pack` does. */
export function publishToStack(stack, pack) {
  const { url: serverUrl, editorToken } = stack;
  return publishPack({ serverUrl, editorToken, packJson: JSON.stringify(pack) });
}

/** Sends the event that the app receives when it returns to the foreground. */
export function returnToForeground(page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
