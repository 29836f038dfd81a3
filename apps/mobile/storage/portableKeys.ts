import { CARDS_KEY } from './cardKeys';
import { FLAGS_KEY } from './flagKeys';
import { GUIDE_PROGRESS_KEY, HIGHLIGHTS_KEY } from './guideKeys';
import type { StorageKey } from './storageKey';

/** The progress values that a progress file carries beside the history. */
export const PORTABLE_KEYS: StorageKey<unknown>[] = [
  FLAGS_KEY,
  CARDS_KEY,
  GUIDE_PROGRESS_KEY,
  HIGHLIGHTS_KEY,
];
