import type {
  BundledContent,
  ChapterSummary,
  GuideChapter,
  GuidePack,
  MockExam,
  Question,
  QuestionPack,
  QuestionSummary,
  Topic,
} from '@hardhat-ready/content';
import { computeOnce, groupItems, indexById } from './collections';
import { isUnlocked } from './entitlement';

export interface EnglishPacks {
  questions?: QuestionPack;
  guide?: GuidePack;
}

/** Look-ups over the English content. A topic's text is loaded on first use. */
export interface ContentLibrary {
  topics: Topic[];
  mockExams: MockExam[];
  questionSummaries: QuestionSummary[];
  chapterSummaries: ChapterSummary[];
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
  const questionSummaries = packs.questions?.questions ?? bundle.questionSummaries;
  const chapterSummaries = packs.guide?.chapters ?? bundle.chapterSummaries;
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
    return requireItem(packs.questions?.questions ?? bundle.loadQuestions(topicId), questionId);
  }

  function getChapters(topicId: number): GuideChapter[] {
    const packChapters = packs.guide?.chapters.filter((chapter) => chapter.topicId === topicId);
    return packChapters ?? bundle.loadChapters(topicId);
  }

  return {
    topics: bundle.topics,
    mockExams: packs.questions?.mockExams ?? bundle.mockExams,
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
    getChapter: (chapterId) =>
      requireItem(getChapters(requireItem(chapterSummaries, chapterId).topicId), chapterId),
  };
}
