import { DrizzleQueryError } from 'drizzle-orm';

/** Returns log fields without query parameters, which hold email addresses and password hashes. */
export function describeError(error: unknown): { reason: string; stack?: string } {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return { reason: String(error) };

  // `fetch` rejects with "fetch failed" and gives the network error as its cause.
  const reason = error.cause
    ? `${error.message}: ${describeError(error.cause).reason}`
    : error.message;
  return { reason, stack: error.stack };
}
