import { countAnswered } from '@/domain/attempt';
import type { HistoryRecord } from '@/domain/history';
import { finishPracticeAttempt } from '@/domain/practice';
import type { PickedFile } from '@/services/fileTransfer';
import { getRecordKey } from '@/storage/historyKeys';
import { PORTABLE_KEYS } from '@/storage/portableKeys';
import {
  MAX_PROGRESS_FILE_MEGABYTES,
  parseProgressFile,
  serializeProgressFile,
  type ImportFailure,
  type ImportPreview,
} from '@/storage/progressFile';
import type { Stores } from './createStores';

async function readRecords(
  { storage, history, practice }: Stores,
  now: number,
): Promise<HistoryRecord[]> {
  const { lastSequenceNumber } = history.getState().summary;
  const practiceAttempt = practice.getState().session?.attempt;
  const records: HistoryRecord[] = [];
  for (let sequenceNumber = 1; sequenceNumber <= lastSequenceNumber; sequenceNumber++) {
    const record = await storage.read(getRecordKey(sequenceNumber));
    if (record) records.push(record);
  }
  // The answers of an interrupted practice count, so it is exported as finished.
  if (practiceAttempt && countAnswered(practiceAttempt) > 0) {
    records.push({ type: 'attempt', attempt: finishPracticeAttempt(practiceAttempt, now) });
  }
  return records;
}

async function readPortableValues({ storage }: Stores): Promise<Record<string, unknown>> {
  const values: Record<string, unknown> = {};
  for (const key of PORTABLE_KEYS) {
    const value = await storage.read(key);
    if (value) values[key.name] = value;
  }
  return values;
}

/** Returns the text of a progress file. It holds no entitlement, account, setting or running mock. */
export async function exportProgress(stores: Stores, now: number): Promise<string> {
  return serializeProgressFile({
    exportedAt: now,
    records: await readRecords(stores, now),
    values: await readPortableValues(stores),
  });
}

export async function previewImport(file: PickedFile): Promise<ImportPreview | ImportFailure> {
  if (file.sizeBytes > MAX_PROGRESS_FILE_MEGABYTES * 1_000_000) return 'tooLarge';
  return parseProgressFile(await file.readBytes());
}
