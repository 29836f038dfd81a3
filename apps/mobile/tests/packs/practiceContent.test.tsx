import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  createPackDevice,
  createQuestionPack,
  downloadLanguage,
  FIRST_QUESTION,
  getFirstStem,
} from '../support/packs';
import { advanceTime, backgroundApp, pressControl, renderApp } from '../support/renderApp';
import {
  chooseAnswer,
  completePracticeSet,
  getShownQuestion,
  startPractice,
} from '../support/screenActions';

async function renderInRomanian() {
  return renderApp({
    device: createPackDevice(),
    async prepare(launch) {
      launch.stores.packs.getState().selectLanguage('ro');
      await downloadLanguage(launch);
      jest.spyOn(launch.services.packs.files, 'readText');
      jest.spyOn(launch.services.content.languages[0], 'loadPack');
    },
  });
}

async function publishDuringPractice() {
  const app = await renderApp({ device: createPackDevice() });
  await startPractice();
  app.services.packs.server.publish(createQuestionPack({ stem: 'Corrected stem?' }));
  await backgroundApp(app, 1000);
  await advanceTime(1000);
  return app;
}

test('launches to Home without reading a language pack', async () => {
  const { services } = await renderInRomanian();

  expect(services.packs.files.readText).not.toHaveBeenCalled();
  expect(services.content.languages[0].loadPack).not.toHaveBeenCalled();
});

test('shows a practice question in the downloaded language', async () => {
  const app = await renderInRomanian();

  await startPractice();

  expect(screen.getByText(`[ro 1] ${getShownQuestion(app, 'practice').stem}`)).toBeOnTheScreen();
});

test('shows the English after one tap', async () => {
  const app = await renderInRomanian();
  await startPractice();

  await pressControl('Show English');

  expect(screen.getByText(getShownQuestion(app, 'practice').stem)).toBeOnTheScreen();
});

test('defers an English update while a practice screen is open', async () => {
  const app = await publishDuringPractice();

  expect(getFirstStem(app)).toBe(FIRST_QUESTION.stem);
});

test('applies a deferred English update when the practice screen closes', async () => {
  const app = await publishDuringPractice();

  await pressControl('Close');

  expect(getFirstStem(app)).toBe('Corrected stem?');
});

test('defers an English update while answers are being reviewed', async () => {
  const app = await renderApp({ device: createPackDevice() });
  await completePracticeSet(app, 9);
  await pressControl(/^Review/);

  app.services.packs.server.publish(createQuestionPack({ stem: 'Corrected stem?' }));
  await backgroundApp(app, 1000);
  await advanceTime(1000);

  expect(getFirstStem(app)).toBe(FIRST_QUESTION.stem);
});

test('does not scroll to the explanation again when English is shown', async () => {
  const app = await renderInRomanian();
  await startPractice();
  await chooseAnswer(app, 'practice', true);
  const layOutExplanation = (y) =>
    fireEvent(screen.getByText('That’s right.'), 'layout', { nativeEvent: { layout: { y } } });
  layOutExplanation(500);

  await pressControl('Show English');
  layOutExplanation(450);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 420, animated: true });
});
