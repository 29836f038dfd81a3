import type { ContentLibrary } from './contentLibrary';
import { isLatestAnswerWrong, type QuestionStats } from './questionStats';

export const FREE_CARD_LIMIT = 20;

/** A number is a topic id. */
export type DeckId = 'all' | 'wrong' | number;

export type CardBox = 'learning' | 'know';

export interface CardMark {
  box: CardBox;
  updatedAt: number;
}

/** Keyed by question id, so decks share a card's mark. An unmarked card has no entry. */
export type CardMarks = Record<string, CardMark>;

export type BoxCounts = Record<CardBox, number>;

/** Question ids in display order. */
export interface Deck {
  unlockedIds: string[];
  lockedIds: string[];
}

/** Returns each topic's first question, then each topic's second, and so on. */
function interleaveTopics(library: ContentLibrary): string[] {
  const topicQuestions = library.topics.map(({ id }) => library.getTopicQuestions(id));
  const maxLength = Math.max(...topicQuestions.map((questions) => questions.length));
  const questionIds: string[] = [];
  for (let index = 0; index < maxLength; index++) {
    for (const questions of topicQuestions) {
      const question = questions[index];
      if (question) questionIds.push(question.id);
    }
  }
  return questionIds;
}

/** Newest first. */
export function getWrongQuestionIds(library: ContentLibrary, stats: QuestionStats): string[] {
  return Object.entries(stats)
    .filter(([id, stat]) => isLatestAnswerWrong(stat) && library.hasQuestion(id))
    .sort(([, first], [, second]) => second.lastAnsweredAt - first.lastAnsweredAt)
    .map(([id]) => id);
}

function getDeckQuestionIds(
  deckId: DeckId,
  library: ContentLibrary,
  stats: QuestionStats,
): string[] {
  if (deckId === 'all') return interleaveTopics(library);
  if (deckId === 'wrong') return getWrongQuestionIds(library, stats);
  return library.getTopicQuestions(deckId).map(({ id }) => id);
}

export function createDeck(
  deckId: DeckId,
  library: ContentLibrary,
  stats: QuestionStats,
  isPremium: boolean,
): Deck {
  const questionIds = getDeckQuestionIds(deckId, library, stats);
  const unlockedCount = isPremium ? questionIds.length : FREE_CARD_LIMIT;
  return {
    unlockedIds: questionIds.slice(0, unlockedCount),
    lockedIds: questionIds.slice(unlockedCount),
  };
}

export function getDeckTitle(deckId: DeckId, library: ContentLibrary): string {
  if (deckId === 'all') return 'All Topics';
  if (deckId === 'wrong') return 'Wrong Answers';
  return library.getTopic(deckId).name;
}

function filterByBox(questionIds: readonly string[], marks: CardMarks, box: CardBox): string[] {
  return questionIds.filter((id) => marks[id]?.box === box);
}

export function countBoxes(questionIds: readonly string[], marks: CardMarks): BoxCounts {
  return {
    know: filterByBox(questionIds, marks, 'know').length,
    learning: filterByBox(questionIds, marks, 'learning').length,
  };
}

/** Puts unmarked cards first, then the least recently marked, so a long deck resumes. */
function sortByMarkTime(questionIds: readonly string[], marks: CardMarks): string[] {
  return questionIds
    .map((id) => ({ id, updatedAt: marks[id]?.updatedAt ?? 0 }))
    .sort((first, second) => first.updatedAt - second.updatedAt)
    .map(({ id }) => id);
}

/** Returns the cards of one round. Wrong Answers keeps its newest-first order. */
export function createRoundDeck(
  deckId: DeckId,
  { unlockedIds, lockedIds }: Deck,
  marks: CardMarks,
  isLearningOnly: boolean,
): Deck {
  const orderedIds = deckId === 'wrong' ? unlockedIds : sortByMarkTime(unlockedIds, marks);
  return isLearningOnly
    ? { unlockedIds: filterByBox(orderedIds, marks, 'learning'), lockedIds: [] }
    : { unlockedIds: orderedIds, lockedIds };
}
