import { z } from 'zod';
import {
  applyRecord,
  EMPTY_SUMMARY,
  type HistoryRecord,
  type HistorySummary,
} from '@/domain/history';
import { getRecordKey, historyRecordSchema, SUMMARY_KEY } from './historyKeys';
import { PORTABLE_KEYS } from './portableKeys';
import { STORAGE_FORMAT_VERSION, timestampSchema } from './serialization';
import type { StorageEntry } from './storageKey';
import { yieldToEventLoop } from './yieldToEventLoop';

export const MAX_PROGRESS_FILE_MEGABYTES = 25;
const FILE_TYPE = 'hardhat-ready-progress';
const RECORDS_PER_TASK = 20;

const headerSchema = z.object({ type: z.literal(FILE_TYPE), formatVersion: z.int().min(1) });
const bodySchema = z.object({
  exportedAt: timestampSchema,
  records: z.array(z.unknown()),
  values: z.record(z.string(), z.unknown()),
});

export interface ProgressFile {
  exportedAt: number;
  records: HistoryRecord[];
  /** Keyed by storage key name. */
  values: Record<string, unknown>;
}

export type ImportFailure = 'tooLarge' | 'wrongType' | 'newerVersion' | 'damaged';

export interface ImportPreview {
  exportedAt: number;
  summary: HistorySummary;
  entries: StorageEntry[];
}

export function serializeProgressFile(file: ProgressFile): string {
  return JSON.stringify({ type: FILE_TYPE, formatVersion: STORAGE_FORMAT_VERSION, ...file });
}

/** Throws when `json` fails a schema. Totals are rebuilt from the records. */
async function createPreview(json: unknown): Promise<ImportPreview> {
  const { exportedAt, records, values } = bodySchema.parse(json);
  const entries: StorageEntry[] = Object.entries(values).map(([name, value]) => {
    const key = PORTABLE_KEYS.find((candidate) => candidate.name === name);
    if (!key) throw new Error(`The progress file has an unknown value "${name}"`);
    return { key, value: key.schema.parse(value) };
  });

  let summary = EMPTY_SUMMARY;
  for (const [index, unparsedRecord] of records.entries()) {
    // A year of history takes seconds, so the loop yields to keep the screen responsive.
    if ((index + 1) % RECORDS_PER_TASK === 0) await yieldToEventLoop();
    const record = historyRecordSchema.parse(unparsedRecord);
    summary = applyRecord(summary, record);
    entries.push({ key: getRecordKey(summary.lastSequenceNumber), value: record });
  }
  return { exportedAt, summary, entries: [...entries, { key: SUMMARY_KEY, value: summary }] };
}

export async function parseProgressFile(bytes: Uint8Array): Promise<ImportPreview | ImportFailure> {
  const text = new TextDecoder().decode(bytes);
  if (!text.includes(FILE_TYPE)) return 'wrongType';
  try {
    const json: unknown = JSON.parse(text);
    if (headerSchema.parse(json).formatVersion > STORAGE_FORMAT_VERSION) return 'newerVersion';
    return await createPreview(json);
  } catch {
    return 'damaged';
  }
}
