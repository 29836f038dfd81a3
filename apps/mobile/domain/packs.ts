import type { ManifestEntry } from '@hardhat-ready/api-contract';
import { PACK_FORMAT_VERSION, type BundledContent } from '@hardhat-ready/content';
import { ENGLISH_LANGUAGE_CODE } from './settings';

export const QUESTION_PACK_CODE = 'en-questions';
export const GUIDE_PACK_CODE = 'en-guide';

/** In update order: a new question can link to a new chapter. */
export const ENGLISH_PACK_CODES = [GUIDE_PACK_CODE, QUESTION_PACK_CODE];

const LANGUAGE_CODE_PATTERN = /^[a-z]{2,3}$/;

export interface PackId {
  code: string;
  version: number;
}

export type PackFailure = 'unreachable' | 'stalled' | 'corrupt' | 'incompatible' | 'storageFull';

/** `percent` is an integer. `interrupted` is a partial download found at launch. */
export type PackDownload =
  | { status: 'downloading' | 'interrupted'; percent: number }
  | { status: 'failed'; percent: number; failure: PackFailure };

/** False for a kind, format or code that this app version cannot install. */
export function isSupportedPack({ kind, code, formatVersion }: ManifestEntry): boolean {
  if (formatVersion !== PACK_FORMAT_VERSION) return false;
  if (kind === 'questions') return code === QUESTION_PACK_CODE;
  if (kind === 'guide') return code === GUIDE_PACK_CODE;
  return (
    kind === 'translation' && code !== ENGLISH_LANGUAGE_CODE && LANGUAGE_CODE_PATTERN.test(code)
  );
}

/** The version that a download must exceed. It is 0 for a language, which is bundled in part. */
export function getBundledVersion(bundle: BundledContent, code: string): number {
  if (code === QUESTION_PACK_CODE) return bundle.questionPackVersion;
  return code === GUIDE_PACK_CODE ? bundle.guidePackVersion : 0;
}

/** Rounds down, so that 100 means every byte has arrived. */
export function getDownloadPercent(byteCount: number, { sizeBytes }: ManifestEntry): number {
  return Math.min(100, Math.floor((byteCount / sizeBytes) * 100));
}
