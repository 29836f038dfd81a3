export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** An IANA time zone name. */
  getTimeZone(): string;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
