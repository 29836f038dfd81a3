import { screen } from '@testing-library/react-native';
import { library } from '../support/device';
import { openTab, pressControl, renderApp } from '../support/renderApp';

function findLockedQuestion(exam) {
  return exam.questionIds.map(library.getQuestion).find(({ topicId }) => topicId > 3);
}

async function reviewPastMock(prepare) {
  await renderApp({ prepare });
  await openTab('Insights');
  await pressControl(/out of 50, /);
  await pressControl('Review answers');
}

function recordMockStartingWith({ stores }, question) {
  stores.mock.getState().start({
    title: 'Mock',
    questionIds: [question.id, ...library.mockExams[2].questionIds.slice(1)],
  });
  stores.mock.getState().answer(question, question.correctIndex);
  stores.mock.getState().submit();
}

test('a free user can review a locked topic in the free mock', async () => {
  const question = findLockedQuestion(library.mockExams[0]);
  await reviewPastMock((app) => recordMockStartingWith(app, question));
  expect(screen.getByText(question.explanation)).toBeOnTheScreen();
});

test('a free user cannot review a locked topic in a premium mock', async () => {
  await reviewPastMock((app) =>
    recordMockStartingWith(app, findLockedQuestion(library.mockExams[1])),
  );
  expect(screen.getByText('This answer is locked')).toBeOnTheScreen();
});

test('review says when correctIndex has changed since the answer', async () => {
  const question = findLockedQuestion(library.mockExams[0]);
  const earlierQuestion = { ...question, correctIndex: (question.correctIndex + 1) % 4 };
  await reviewPastMock((app) => recordMockStartingWith(app, earlierQuestion));
  expect(screen.getByText(/^We corrected this question/)).toBeOnTheScreen();
});
