import { mean } from 'es-toolkit';
import type { MockExam, Question } from '../../src';
import type { Content } from '../content';
import { checkValue, type Fault } from '../faults';
import { DIFFICULTIES, MOCK_EXAM_COUNT } from '../mockAssembly';

/** Largest allowed distance of a mock's count at one difficulty from the mean of all mocks. */
const DIFFICULTY_COUNT_TOLERANCE = 2;

export function checkMockExamCount({ mockExams }: Content): Fault[] {
  return checkValue('mockExams', 'count', mockExams.length, MOCK_EXAM_COUNT);
}

export function checkMockDifficulty({ mockExams, questions }: Content): Fault[] {
  return DIFFICULTIES.flatMap((difficulty) => {
    const counts = mockExams.map((mockExam) => countAtDifficulty(mockExam, questions, difficulty));
    const meanCount = Math.round(mean(counts));
    const expected = {
      min: meanCount - DIFFICULTY_COUNT_TOLERANCE,
      max: meanCount + DIFFICULTY_COUNT_TOLERANCE,
    };
    return mockExams.flatMap(({ id }, index) =>
      checkValue(id, `questions of difficulty ${difficulty}`, counts[index] ?? 0, expected),
    );
  });
}

function countAtDifficulty(mockExam: MockExam, questions: Question[], difficulty: number): number {
  return questions.filter(
    (question) => question.difficulty === difficulty && mockExam.questionIds.includes(question.id),
  ).length;
}
