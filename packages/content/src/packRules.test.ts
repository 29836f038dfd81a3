import { describe, expect, it } from 'vitest';
import { assembleMockExams } from '../tools/mockAssembly';
import { createChapter, createQuestion, createQuestionBank } from '../tools/testFactories';
import { findPackFaults, type PackBaseline } from './packRules';
import type { GuideChapter, MockExam, Pack, Question, TranslatedItem } from './types';

const header = { formatVersion: 1, name: 'Pack', version: 2 } as const;
const baseline: PackBaseline = {
  questionIds: [],
  chapterIds: ['ch-1'],
  mockExamIds: [],
  imageIds: [],
  questions: [createQuestion()],
};

function createQuestionPack(questions: Question[], mockExams: MockExam[] = []): Pack {
  return { ...header, kind: 'questions', code: 'en-questions', questions, mockExams };
}

function createGuidePack(chapters: GuideChapter[]): Pack {
  return { ...header, kind: 'guide', code: 'en-guide', chapters };
}

function createTranslationPack(fields: Omit<TranslatedItem, 'id' | 'sourceHash'>): Pack {
  return {
    ...header,
    kind: 'translation',
    code: 'ro',
    items: [{ id: 'q-1', sourceHash: 'hash', ...fields }],
  };
}

describe('a question pack', () => {
  it('reports a duplicate id', () => {
    const pack = createQuestionPack([createQuestion(), createQuestion()]);
    expect(findPackFaults(pack, baseline)).toMatchObject([{ itemId: 'q-1', field: 'id' }]);
  });

  it.each(['questionIds', 'mockExamIds'])('reports an id removed from baseline.%s', (key) => {
    const faults = findPackFaults(createQuestionPack([]), { ...baseline, [key]: ['removed'] });
    expect(faults).toMatchObject([{ itemId: 'removed', field: 'id' }]);
  });

  it.each(['imageRef', 'chapterId'])('reports an unknown %s', (field) => {
    const pack = createQuestionPack([createQuestion({ [field]: 'unknown' })]);
    expect(findPackFaults(pack, baseline)).toMatchObject([{ itemId: 'q-1', field }]);
  });

  it('reports an option removed from a published question', () => {
    const pack = createQuestionPack([createQuestion({ options: ['Yes', 'No'] })]);
    expect(findPackFaults(pack, baseline)).toMatchObject([{ itemId: 'q-1', field: 'options' }]);
  });

  it('reports a case study of 2 questions', () => {
    const pack = createQuestionPack(createQuestionBank().slice(0, -1));
    expect(findPackFaults(pack, baseline)).toMatchObject([{ itemId: 'cs-31' }]);
  });

  it('reports a behavioural question without caseStudyId', () => {
    const pack = createQuestionPack([createQuestion({ kind: 'behavioural', topicId: 15 })]);
    expect(findPackFaults(pack, baseline)).toMatchObject([{ itemId: 'q-1', field: 'caseStudyId' }]);
  });
});

describe('a mock exam', () => {
  const questions = createQuestionBank();
  const mockExams = assembleMockExams(questions);
  const firstMock = mockExams[0]!;

  function findMessages(questionIds: string[]) {
    const pack = createQuestionPack(questions, [{ ...firstMock, questionIds }]);
    return findPackFaults(pack, baseline).map((fault) => fault.message);
  }

  it('has no faults when it comes from assembleMockExams', () => {
    expect(findPackFaults(createQuestionPack(questions, mockExams), baseline)).toEqual([]);
  });

  it('reports an unknown question', () => {
    expect(findMessages(['q-unknown', ...firstMock.questionIds.slice(1)])).toEqual([
      'Unknown question "q-unknown"',
    ]);
  });

  it('reports a question that is in an earlier mock', () => {
    const pack = createQuestionPack(questions, [firstMock, { ...firstMock, id: 'mock-02' }]);
    expect(findPackFaults(pack, baseline)[0]).toMatchObject({
      itemId: 'mock-02',
      message: expect.stringContaining('already in mock-01'),
    });
  });

  it('reports a case study whose questions are not consecutive', () => {
    const { questionIds } = firstMock;
    expect(findMessages([...questionIds.slice(-1), ...questionIds.slice(0, -1)])).toEqual([
      expect.stringContaining('3 consecutive questions'),
    ]);
  });

  it('reports a core topic with fewer than 2 questions', () => {
    const questionIds = firstMock.questionIds.filter((id) => !id.startsWith('q-9-'));
    expect(findMessages(questionIds)).toContain(
      'Expected at least 2 questions of topic 9, found 0',
    );
  });

  it('reports a split other than 44 and 6', () => {
    expect(findMessages(firstMock.questionIds.slice(1))).toContain(
      'Expected 44 core and 6 behavioural questions, found 43 and 6',
    );
  });
});

describe('a guide pack', () => {
  it('reports a removed chapter', () => {
    expect(findPackFaults(createGuidePack([]), baseline)).toMatchObject([
      { itemId: 'ch-1', field: 'id' },
    ]);
  });

  it('reports an unknown imageRef', () => {
    const pack = createGuidePack([createChapter({ imageRef: 'unknown' })]);
    expect(findPackFaults(pack, baseline)).toMatchObject([{ itemId: 'ch-1', field: 'imageRef' }]);
  });
});

describe('a translation pack', () => {
  it('reports an option count that differs from the English', () => {
    const pack = createTranslationPack({ options: ['a', 'b', 'c'] });
    expect(findPackFaults(pack, baseline)).toMatchObject([{ itemId: 'q-1', field: 'options' }]);
  });

  it('reports a string in an array field', () => {
    const pack = createTranslationPack({ options: 'abcd' });
    expect(findPackFaults(pack, baseline)).toMatchObject([
      { message: 'Expected an array of strings' },
    ]);
  });
});
