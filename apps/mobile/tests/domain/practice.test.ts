import { getOptionOrder } from '@/domain/attempt';
import { selectPracticeQuestions } from '@/domain/practice';
import { getTopicProgress, isLatestAnswerWrong, isWeakQuestion } from '@/domain/questionStats';
import { createSeededRandom } from '@/domain/random';
import { DAY_MS } from '@/domain/time';
import { launchStores, library } from '../support/device';
import {
  answerPracticeQuestion,
  completePractice,
  getTopicQuestionIds,
} from '../support/storeActions';

const QUESTION_ID = 'q-01-001';

async function getStatAfter(outcomes) {
  const { stores } = await launchStores();
  outcomes.forEach((isCorrect) => completePractice(stores, [QUESTION_ID], isCorrect ? 1 : 0));
  return stores.progress.getState().questionStats[QUESTION_ID];
}

test('selects unseen questions before seen ones', async () => {
  const { stores } = await launchStores();
  completePractice(stores, getTopicQuestionIds(1, 47), 47);
  const { questionStats } = stores.progress.getState();

  const questionIds = selectPracticeQuestions(
    library.getTopicQuestions(1),
    questionStats,
    3,
    createSeededRandom('a'),
  );

  expect(questionIds.sort()).toEqual(['q-01-048', 'q-01-049', 'q-01-050']);
});

test('selects whole case studies with their questions together', () => {
  const questionIds = selectPracticeQuestions(
    library.getTopicQuestions(15),
    {},
    10,
    createSeededRandom('a'),
  );

  const caseStudyIds = questionIds.map((id) => library.getQuestionSummary(id).caseStudyId);
  const [first, second, third] = new Set(caseStudyIds);
  expect(caseStudyIds).toEqual([first, first, first, second, second, second, third, third, third]);
});

test('gives every option order over many attempts', () => {
  const question = library.getQuestion(QUESTION_ID);
  const orders = Array.from({ length: 500 }, (_, index) =>
    getOptionOrder(`attempt-${index}`, question).join(),
  );
  expect(new Set(orders).size).toBe(24);
});

test.each([
  ['a wrong latest answer', true, [true, true, true, true, true, false]],
  ['75% accuracy', true, [false, true, true, true]],
  ['80% accuracy', false, [false, true, true, true, true]],
])('with %s, isWeakQuestion is %s', async (_title, expected, outcomes) => {
  expect(isWeakQuestion(await getStatAfter(outcomes))).toBe(expected);
});

test.each([
  [7, 10, true],
  [8, 10, false],
  [0, 9, false],
])(
  'with %i of %i correct in a topic, isWeak is %s',
  async (correctCount, answerCount, expected) => {
    const { stores } = await launchStores();
    completePractice(stores, getTopicQuestionIds(1, answerCount), correctCount);
    const { questionStats } = stores.progress.getState();
    expect(getTopicProgress(library.getTopicQuestions(1), questionStats).isWeak).toBe(expected);
  },
);

test('a right answer after a clock rollback is the latest answer', async () => {
  const { stores, moveClock } = await launchStores();
  completePractice(stores, [QUESTION_ID], 0);
  moveClock(-DAY_MS);

  completePractice(stores, [QUESTION_ID], 1);

  expect(isLatestAnswerWrong(stores.progress.getState().questionStats[QUESTION_ID])).toBe(false);
});

test('starting a new practice keeps the XP of the interrupted one', async () => {
  const { stores } = await launchStores();
  stores.practice.getState().start({ title: 'First', questionIds: getTopicQuestionIds(1, 10) });
  answerPracticeQuestion(stores, true);

  stores.practice.getState().start({ title: 'Second', questionIds: getTopicQuestionIds(2, 10) });

  expect(stores.progress.getState().totalXp).toBe(10);
});

test('ten wrong answers to one question do not make its topic weak', async () => {
  const questionStats = { [QUESTION_ID]: await getStatAfter(Array(10).fill(false)) };
  expect(getTopicProgress(library.getTopicQuestions(1), questionStats).isWeak).toBe(false);
});

test('launch closes a practice whose question is no longer in the content', async () => {
  const app = await launchStores();
  app.stores.practice.getState().start({ title: 'Practice', questionIds: ['q-99-001'] });
  await app.stores.storage.flush();

  const { stores } = await launchStores(app);

  expect(stores.practice.getState().session).toBeNull();
});
