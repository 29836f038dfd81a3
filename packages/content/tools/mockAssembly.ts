import hashText from '@emotion/hash';
import { countBy, groupBy, partition, range, sortBy, sumBy, uniq } from 'es-toolkit';
import {
  MOCK_CORE_QUESTION_COUNT,
  MOCK_MIN_QUESTIONS_PER_TOPIC,
  type MockExam,
  type Question,
} from '../src';

export const MOCK_EXAM_COUNT = 16;
export const DIFFICULTIES = [1, 2, 3];

/** The same `questions` always give the same mocks. */
export function assembleMockExams(questions: Question[]): MockExam[] {
  const [coreQuestions, behaviouralQuestions] = partition(questions, ({ kind }) => kind === 'core');
  const topicIds = uniq(coreQuestions.map((question) => question.topicId));
  const countByDifficulty = countBy(questions, (question) => question.difficulty);
  const unusedQuestions = new Set(sortBy(coreQuestions, [({ id }) => hashText(id)]));

  /** Prefers the difficulty furthest below its share of the bank, then a chapter not yet used. */
  function takeQuestion(topicId: number, selected: Question[]): Question {
    const selectedByDifficulty = countBy(selected, (question) => question.difficulty);
    const candidates = [...unusedQuestions].filter((question) => question.topicId === topicId);
    const [question] = sortBy(candidates, [
      ({ difficulty }) =>
        (selectedByDifficulty[difficulty] ?? 0) / (countByDifficulty[difficulty] ?? 1),
      ({ chapterId }) => selected.filter((other) => other.chapterId === chapterId).length,
    ]);
    if (!question)
      throw new Error(`Topic ${topicId} has too few questions for ${MOCK_EXAM_COUNT} mocks`);
    unusedQuestions.delete(question);
    return question;
  }

  return pairCaseStudies(behaviouralQuestions).map((caseQuestions, mockIndex) => {
    const id = `mock-${String(mockIndex + 1).padStart(2, '0')}`;
    const selected: Question[] = [];
    for (const topicId of listTopicSlots(topicIds, mockIndex)) {
      selected.push(takeQuestion(topicId, [...caseQuestions, ...selected]));
    }
    const shuffled = sortBy(selected, [(question) => hashText(`${id} ${question.id}`)]);
    return {
      id,
      title: `Mock exam ${mockIndex + 1}`,
      questionIds: [...shuffled, ...caseQuestions].map((question) => question.id),
      isFree: mockIndex === 0,
    };
  });
}

/** Returns one topic id per core question. The slots above the minimum rotate between mocks. */
function listTopicSlots(topicIds: number[], mockIndex: number): number[] {
  const extraSlotCount = MOCK_CORE_QUESTION_COUNT - topicIds.length * MOCK_MIN_QUESTIONS_PER_TOPIC;
  const offset = (mockIndex * extraSlotCount) % topicIds.length;
  const rotatedIds = [...topicIds.slice(offset), ...topicIds.slice(0, offset)];
  return [
    ...range(MOCK_MIN_QUESTIONS_PER_TOPIC).flatMap(() => rotatedIds),
    ...rotatedIds.slice(0, extraSlotCount),
  ];
}

/** Returns each mock's behavioural questions, pairing the easiest case study with the hardest. */
function pairCaseStudies(questions: Question[]): Question[][] {
  const caseStudies = sortBy(
    Object.values(groupBy(questions, (question) => question.caseStudyId ?? question.id)),
    [(caseQuestions) => sumBy(caseQuestions, (question) => question.difficulty)],
  );
  return range(MOCK_EXAM_COUNT).map(() => {
    const easiest = caseStudies.shift();
    const hardest = caseStudies.pop();
    if (!easiest || !hardest) throw new Error(`Too few case studies for ${MOCK_EXAM_COUNT} mocks`);
    return [...easiest, ...hardest];
  });
}
