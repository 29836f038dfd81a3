import { DrizzleQueryError } from 'drizzle-orm';

/** Returns log fields without query parameters, which hold email addresses and password hashes. */
export function describeError(error: unknown): { reason: string; stack?: string } {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  if (source instanceof AggregateError) return describeError(source.errors[0]);
  return source instanceof Error
    ? { reason: source.message, stack: source.stack }
    : { reason: String(source) };
}
