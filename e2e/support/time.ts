/** Matches `timezoneId` in the Playwright config. */
const TIME_ZONE = 'Europe/London';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Returns the YYYY-MM-DD date `dayCount` days from now, in the browser's time zone. */
export function getDateAfter(dayCount) {
  const date = new Date(Date.now() + dayCount * DAY_MS);
  return date.toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
}

/** Drops each later `setTimeout` call whose delay is `delayMs`, so that a brief state persists. */
export function suppressTimers(page, delayMs) {
  return page.evaluate((suppressedDelayMs) => {
    const { setTimeout } = globalThis;
    globalThis.setTimeout = (callback, timeoutMs, ...callbackArguments) =>
      timeoutMs === suppressedDelayMs ? 0 : setTimeout(callback, timeoutMs, ...callbackArguments);
  }, delayMs);
}
