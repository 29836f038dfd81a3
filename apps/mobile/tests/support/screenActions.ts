import { library } from './device';
import { openTab, pressControl } from './renderApp';
import { getOptionIndex } from './storeActions';

export function getShownQuestion(app, mode) {
  const { attempt, questionIndex } = app.stores[mode].getState().session;
  return library.getQuestion(attempt.answers[questionIndex].questionId);
}

export async function chooseAnswer(app, mode, isCorrect) {
  const question = getShownQuestion(app, mode);
  await pressControl(question.options[getOptionIndex(question, isCorrect)], 'radio');
  return question;
}

export async function startPractice(topicName = 'Working at Height') {
  await openTab('Practice');
  await pressControl(new RegExp(`^${topicName}, `));
  await pressControl(/^Start \d+ question/);
}

/** Answers a set of 10 questions, the first `correctCount` correctly, and opens its result. */
export async function completePracticeSet(app, correctCount) {
  await startPractice();
  for (let index = 0; index < 10; index++) {
    await chooseAnswer(app, 'practice', index < correctCount);
    await pressControl(index < 9 ? 'Next' : 'See result');
  }
}

export async function startMock() {
  await openTab('Mocks');
  await pressControl(/^Mock exam 1, /);
  await pressControl('Start exam');
}

export async function submitMock() {
  await pressControl(/^All questions/);
  await pressControl('Submit exam');
  await pressControl('Submit now');
}
