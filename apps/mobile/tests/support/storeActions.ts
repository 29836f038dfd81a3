import { library } from './device';

const FREE_MOCK = library.mockExams[0];

export function getOptionIndex(question, isCorrect) {
  return (question.correctIndex + (isCorrect ? 0 : 1)) % question.options.length;
}

export function getTopicQuestionIds(topicId, count) {
  return library
    .getTopicQuestions(topicId)
    .slice(0, count)
    .map(({ id }) => id);
}

export function answerPracticeQuestion(stores, isCorrect) {
  const { session, answer, showNextQuestion } = stores.practice.getState();
  const question = library.getQuestion(session.attempt.answers[session.questionIndex].questionId);
  answer(question, getOptionIndex(question, isCorrect));
  showNextQuestion();
}

/** Answers the first `correctCount` of `questionIds` correctly and the rest wrongly. */
export function completePractice(stores, questionIds, correctCount) {
  stores.practice.getState().start({ title: 'Practice', questionIds });
  questionIds.forEach((_, index) => answerPracticeQuestion(stores, index < correctCount));
  return stores.practice.getState().finish();
}

export function startFreeMock(stores) {
  stores.mock.getState().start({ ...FREE_MOCK, mockExamId: FREE_MOCK.id });
}

/** Answers the running mock's first `answerCount` questions, the first `correctCount` correctly. */
export function answerMockQuestions(stores, correctCount, answerCount = correctCount) {
  const { session, answer } = stores.mock.getState();
  session.attempt.answers.slice(0, answerCount).forEach(({ questionId }, index) => {
    const question = library.getQuestion(questionId);
    answer(question, getOptionIndex(question, index < correctCount));
  });
}

export function completeFreeMock(stores, correctCount) {
  startFreeMock(stores);
  answerMockQuestions(stores, correctCount, 50);
  stores.mock.getState().submit();
  stores.mock.getState().markResultSeen();
}

export function getLatestAttempt(stores) {
  return stores.history.getState().latestAttempt.attempt;
}

/** A `prepare` step for `renderApp`. */
export function earnThirtyXp({ stores }) {
  completePractice(stores, getTopicQuestionIds(1, 3), 3);
}
