import type { ManifestEntry } from '@hardhat-ready/api-contract';
import type { BundledContent } from '@hardhat-ready/content';
import type { PackBaseline } from '@hardhat-ready/content/pack-rules';
import type { ContentSummaries } from '@/domain/contentLibrary';
import { downloadPack, type DownloadOptions } from './downloadPack';
import { stagePack } from './installPack';
import { getPackName } from './packFiles';
import type { PackServices } from './packServices';
import { validatePack } from './validatePack';

function listIds(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}

export function createPackBaseline(
  bundle: BundledContent,
  summaries: ContentSummaries,
): PackBaseline {
  return {
    questionIds: listIds(summaries.questionSummaries),
    chapterIds: listIds(summaries.chapterSummaries),
    mockExamIds: listIds(summaries.mockExams),
    imageIds: listIds(bundle.loadImages()),
    // Comparing option counts would load every question. The server has compared them.
    questions: [],
  };
}

/** Downloads, validates and stages a pack for `commitPack`. Nothing installed is changed. */
export async function preparePack(
  services: PackServices,
  entry: ManifestEntry,
  options: DownloadOptions & { getBaseline(): PackBaseline },
): Promise<void> {
  const { files } = services;
  await downloadPack(services, entry, options);
  const text = files.readText(getPackName(entry, 'partial'));
  const pack = await validatePack(text, entry, options.getBaseline());
  await stagePack(files, pack, options.signal);
}
