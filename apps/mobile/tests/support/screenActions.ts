import { library } from './device';
import { openTab, press } from './renderApp';
import { getOptionIndex } from './storeActions';

export function getShownQuestion(app, mode) {
  const { attempt, questionIndex } = app.stores[mode].getState().session;
  return library.getQuestion(attempt.answers[questionIndex].questionId);
}

export async function chooseAnswer(app, mode, isCorrect) {
  const question = getShownQuestion(app, mode);
  await press(question.options[getOptionIndex(question, isCorrect)], 'radio');
  return question;
}

export async function startPractice(topicName = 'Working at Height') {
  await openTab('Practice');
  await press(new RegExp(`^${topicName}, `));
  await press(/^Start \d+ question/);
}

export async function startMock() {
  await openTab('Mocks');
  await press(/^Mock exam 1, /);
  await press('Start exam');
}

export async function submitMock() {
  await press(/^All questions/);
  await press('Submit exam');
  await press('Submit now');
}
