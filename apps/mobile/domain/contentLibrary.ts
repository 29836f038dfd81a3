import type {
  BundledContent,
  ChapterSummary,
  GuideChapter,
  MockExam,
  Question,
  QuestionSummary,
  Topic,
} from '@hardhat-ready/content';
import { groupItems, indexById } from './collections';
import { computeOnce } from './computeOnce';
import { isUnlocked } from './entitlement';

/** What the app needs at launch. It holds no question or chapter text. */
export interface ContentSummaries {
  mockExams: MockExam[];
  questionSummaries: QuestionSummary[];
  chapterSummaries: ChapterSummary[];
}

/** A downloaded pack, read on demand. */
export interface InstalledPack {
  version: number;
  getSummaries(): Partial<ContentSummaries>;
  /** `Item` must be the item type of the pack's kind. */
  findItem<Item>(id: string): Item | undefined;
}

export interface EnglishPacks {
  questions?: InstalledPack;
  guide?: InstalledPack;
}

/** Look-ups over the English content. A topic's text is loaded on first use. */
export interface ContentLibrary extends ContentSummaries {
  topics: Topic[];
  getTopic(topicId: number): Topic;
  getTopicQuestions(topicId: number): QuestionSummary[];
  getUnlockedQuestions(isPremium: boolean): QuestionSummary[];
  hasQuestion(questionId: string): boolean;
  getQuestionSummary(questionId: string): QuestionSummary;
  getQuestion(questionId: string): Question;
  getChapters(topicId: number): GuideChapter[];
  getChapter(chapterId: string): GuideChapter;
}

function requireItem<Item extends { id: unknown }>(items: readonly Item[], id: Item['id']): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`Content has no item with id "${id}"`);
  return item;
}

/** A pack in `packs` replaces the bundled content of its kind. */
export function createContentLibrary(
  bundle: BundledContent,
  packs: EnglishPacks = {},
): ContentLibrary {
  const { mockExams, questionSummaries, chapterSummaries } = {
    ...bundle,
    ...packs.questions?.getSummaries(),
    ...packs.guide?.getSummaries(),
  };
  const getSummariesById = computeOnce(() => indexById(questionSummaries));
  const getSummariesByTopic = computeOnce(() =>
    groupItems(questionSummaries, (question) => question.topicId),
  );

  function getTopicQuestions(topicId: number): QuestionSummary[] {
    return getSummariesByTopic().get(topicId) ?? [];
  }

  function getQuestionSummary(questionId: string): QuestionSummary {
    const summary = getSummariesById().get(questionId);
    if (!summary) throw new Error(`Content has no question with id "${questionId}"`);
    return summary;
  }

  function getQuestion(questionId: string): Question {
    const { topicId } = getQuestionSummary(questionId);
    return (
      packs.questions?.findItem(questionId) ??
      requireItem(bundle.loadQuestions(topicId), questionId)
    );
  }

  function getChapter(chapterId: string): GuideChapter {
    const { topicId } = requireItem(chapterSummaries, chapterId);
    return packs.guide?.findItem(chapterId) ?? requireItem(bundle.loadChapters(topicId), chapterId);
  }

  function getChapters(topicId: number): GuideChapter[] {
    if (!packs.guide) return bundle.loadChapters(topicId);
    return chapterSummaries
      .filter((chapter) => chapter.topicId === topicId)
      .map((chapter) => getChapter(chapter.id));
  }

  return {
    topics: bundle.topics,
    mockExams,
    questionSummaries,
    chapterSummaries,
    getTopic: (topicId) => requireItem(bundle.topics, topicId),
    getTopicQuestions,
    getUnlockedQuestions: (isPremium) =>
      bundle.topics
        .filter((topic) => isUnlocked(topic, isPremium))
        .flatMap((topic) => getTopicQuestions(topic.id)),
    hasQuestion: (questionId) => getSummariesById().has(questionId),
    getQuestionSummary,
    getQuestion,
    getChapters,
    getChapter,
  };
}
