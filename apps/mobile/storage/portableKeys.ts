import { FLAGS_KEY } from './attemptKeys';
import type { StorageKey } from './storageKey';

const PORTABLE_KEYS: StorageKey<unknown>[] = [FLAGS_KEY];

/** Returns the key of a progress value that a progress file carries beside the history. */
export function findPortableKey(name: string): StorageKey<unknown> | undefined {
  return PORTABLE_KEYS.find((key) => key.name === name);
}
