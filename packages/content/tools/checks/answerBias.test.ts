import { expect, it } from 'vitest';
import { createContent, createQuestion } from '../testFactories';
import {
  checkCueBias,
  checkLengthBias,
  checkPositionBias,
  LENGTH_STRATEGIES,
  scoreCue,
  scoreStrategy,
} from './answerBias';

function createBank(correctIndexes: number[]) {
  const options = ['Wait', 'Go home', 'Carry on', 'Tell your supervisor'];
  return createContent({
    questions: correctIndexes.map((correctIndex) => createQuestion({ options, correctIndex })),
  });
}

it.each([checkPositionBias, checkLengthBias, checkCueBias])(
  '$name accepts evenly spread answers',
  (check) => {
    expect(check(createBank([0, 1, 2, 3]))).toEqual([]);
  },
);

it('reports a position that is right in over 30% of questions', () => {
  expect(checkPositionBias(createBank([0, 0, 1, 2, 3]))).toMatchObject([
    { field: '% with correctIndex 0', message: 'Expected 20 to 30, found 40' },
  ]);
});

it.each([
  ['longest', 3],
  ['shortest', 0],
])('reports a topic where the %s option scores 40%%', (name, correctIndex) => {
  expect(checkLengthBias(createBank([0, 1, 2, 3, correctIndex]))).toContainEqual({
    itemId: 'topic 1',
    field: `% scored by the ${name} option`,
    message: 'Expected under 40, found 40.0',
  });
});

it('splits the score between options of equal length', () => {
  expect(scoreStrategy([createQuestion()], LENGTH_STRATEGIES.longest)).toBe(25);
});

it('reports a cue word that predicts the answer', () => {
  expect(checkCueBias(createBank([3, 3, 0]))).toMatchObject([
    { message: 'Expected 15 to 35, found 66.67' },
  ]);
});

it('leaves questions without a cue word out of the cue score', () => {
  expect(scoreCue([...createBank([3]).questions, createQuestion()])).toEqual({
    percent: 100,
    questionCount: 1,
  });
});
