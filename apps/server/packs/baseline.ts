import type { ManifestEntry } from '@hardhat-ready/api-contract';
import type { GuidePack, QuestionPack } from '@hardhat-ready/content';
import { bundledContent } from '@hardhat-ready/content/bundle';
import type { PackBaseline } from '@hardhat-ready/content/pack-rules';
import type { QueryRunner } from '../db/client';
import { findPackFile } from './queries';

async function loadLatestPack<EnglishPack extends QuestionPack | GuidePack>(
  runner: QueryRunner,
  latestPacks: ManifestEntry[],
  code: EnglishPack['code'],
): Promise<EnglishPack | undefined> {
  const entry = latestPacks.find((candidate) => candidate.code === code);
  const file = entry && (await findPackFile(runner, code, entry.version));
  return file && (JSON.parse(file.body.toString()) as EnglishPack);
}

function collectIds(
  bundledItems: { id: string }[],
  publishedItems: { id: string }[] = [],
): string[] {
  return [...new Set([...bundledItems, ...publishedItems].map(({ id }) => id))];
}

/** Returns what phones may already hold: the bundled content and the latest published packs. */
export async function loadBaseline(
  runner: QueryRunner,
  latestPacks: ManifestEntry[],
): Promise<PackBaseline> {
  const questionPack = await loadLatestPack<QuestionPack>(runner, latestPacks, 'en-questions');
  const guidePack = await loadLatestPack<GuidePack>(runner, latestPacks, 'en-guide');
  return {
    questionIds: collectIds(bundledContent.questionSummaries, questionPack?.questions),
    chapterIds: collectIds(bundledContent.chapterSummaries, guidePack?.chapters),
    mockExamIds: collectIds(bundledContent.mockExams, questionPack?.mockExams),
    imageIds: collectIds(bundledContent.loadImages()),
    questions:
      questionPack && questionPack.version >= bundledContent.questionPackVersion
        ? questionPack.questions
        : bundledContent.topics.flatMap((topic) => bundledContent.loadQuestions(topic.id)),
  };
}
