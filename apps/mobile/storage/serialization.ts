import { z, type ZodType } from 'zod';

/** A change to any stored schema raises this and adds a migration in `parseValue`. */
export const STORAGE_FORMAT_VERSION = 1;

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
