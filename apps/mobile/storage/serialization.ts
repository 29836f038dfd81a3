import { z, type ZodType } from 'zod';

/** A change to any stored schema raises this and adds a migration in `parseValue`. */
export const STORAGE_FORMAT_VERSION = 1;

/** Milliseconds since the Unix epoch, within the range that dates can be formatted in. */
export const timestampSchema = z.number().min(0).max(Date.UTC(9999, 0));

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  data: z.unknown(),
});

export function serializeValue(data: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, data });
}

/** Returns null when `text` is not JSON, has another format version or fails `schema`. */
export function parseValue<Value>(text: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}
