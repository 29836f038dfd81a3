import { z } from 'zod';

export const MAX_PACK_BYTES = 20 * 1024 * 1024;

export const manifestEntrySchema = z.object({
  code: z.string(),
  name: z.string(),
  /** `questions`, `guide` or `translation`. A string, so that a client can skip a newer kind. */
  kind: z.string(),
  formatVersion: z.int(),
  version: z.int(),
  sizeBytes: z.int(),
  /** Lowercase hexadecimal digest of the pack file. */
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const manifestSchema = z.object({ packs: z.array(manifestEntrySchema) });

export type ManifestEntry = z.infer<typeof manifestEntrySchema>;
export type Manifest = z.infer<typeof manifestSchema>;
