import { findDuplicateIdFaults, findReferenceFaults, type PackFault } from './packRulesCommon';
import { findCaseStudyFaults, findMockExamFaults } from './packRulesMocks';
import type { GuidePack, Pack, Question, QuestionPack, TranslationPack } from './types';
import { pickTextFields } from './translation';

export type { PackFault };

/** The content that apps already hold, which a new pack must stay compatible with. */
export interface PackBaseline {
  questionIds: string[];
  chapterIds: string[];
  mockExamIds: string[];
  imageIds: string[];
  questions: Question[];
}

const ARRAY_FIELDS = ['options', 'body', 'keyPoints', 'answers', 'distractors'];

/** Finds what would break stored history, a mock or a screen. `pack` must match `packSchema`. */
export function findPackFaults(pack: Pack, baseline: PackBaseline): PackFault[] {
  switch (pack.kind) {
    case 'questions':
      return findQuestionPackFaults(pack, baseline);
    case 'guide':
      return findGuidePackFaults(pack, baseline);
    case 'translation':
      return findTranslationPackFaults(pack, baseline);
  }
}

function findQuestionPackFaults(pack: QuestionPack, baseline: PackBaseline): PackFault[] {
  const { questions, mockExams } = pack;
  return [
    ...findDuplicateIdFaults(questions),
    ...findDuplicateIdFaults(mockExams),
    ...findRemovedIdFaults(questions, baseline.questionIds),
    ...findRemovedIdFaults(mockExams, baseline.mockExamIds),
    ...findRemovedOptionFaults(questions, baseline.questions),
    ...findReferenceFaults(questions, 'imageRef', baseline.imageIds),
    ...findReferenceFaults(questions, 'chapterId', baseline.chapterIds),
    ...findCaseStudyFaults(questions),
    ...findMockExamFaults(mockExams, questions),
  ];
}

function findGuidePackFaults({ chapters }: GuidePack, baseline: PackBaseline): PackFault[] {
  return [
    ...findDuplicateIdFaults(chapters),
    ...findRemovedIdFaults(chapters, baseline.chapterIds),
    ...findReferenceFaults(chapters, 'imageRef', baseline.imageIds),
  ];
}

function findTranslationPackFaults(
  { items }: TranslationPack,
  baseline: PackBaseline,
): PackFault[] {
  const faults = findDuplicateIdFaults(items);
  const optionCountById = countOptionsById(baseline.questions);
  for (const item of items) {
    for (const [field, value] of Object.entries(pickTextFields(item))) {
      const expectsArray = ARRAY_FIELDS.includes(field);
      if (Array.isArray(value) !== expectsArray) {
        const message = `Expected ${expectsArray ? 'an array of strings' : 'a string'}`;
        faults.push({ itemId: item.id, field, message });
      }
    }
    const expectedCount = optionCountById.get(item.id);
    if (expectedCount && Array.isArray(item.options) && item.options.length !== expectedCount) {
      const message = `Expected ${expectedCount} options as in English, found ${item.options.length}`;
      faults.push({ itemId: item.id, field: 'options', message });
    }
  }
  return faults;
}

function countOptionsById(questions: Question[]): Map<string, number> {
  return new Map(questions.map(({ id, options }) => [id, options.length]));
}

function findRemovedOptionFaults(
  questions: Question[],
  publishedQuestions: Question[],
): PackFault[] {
  const publishedCountById = countOptionsById(publishedQuestions);
  return questions
    .filter(({ id, options }) => options.length < (publishedCountById.get(id) ?? 0))
    .map(({ id }) => ({
      itemId: id,
      field: 'options',
      message: `Expected at least ${publishedCountById.get(id)} options; stored answers refer to their indexes`,
    }));
}

function findRemovedIdFaults(items: { id: string }[], publishedIds: string[]): PackFault[] {
  const ids = new Set(items.map((item) => item.id));
  return publishedIds
    .filter((id) => !ids.has(id))
    .map((id) => ({
      itemId: id,
      field: 'id',
      message: `Published id "${id}" is missing; stored history refers to it`,
    }));
}
