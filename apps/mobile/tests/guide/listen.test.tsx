import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { ScrollView, Text } from 'react-native';
import { FAKE_VOICES } from '@/dev/fakes/FakeSpeechService';
import {
  createGuideDevice,
  finishUtterances,
  getSpokenTexts,
  getUnderlinedTexts,
  openFirstChapter,
  selectRomanian,
  SENTENCES,
  tapWord,
} from '../support/guideActions';
import {
  advanceTime,
  backgroundApp,
  pressControl,
  pressWithoutDelay,
  renderApp,
} from '../support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function renderChapter({ speech, services, prepare } = {}) {
  const device = createGuideDevice(services);
  Object.assign(device.services.speech, speech);
  const app = await renderApp({ device, prepare });
  await openFirstChapter();
  return app;
}

async function startListening(options) {
  const app = await renderChapter(options);
  await pressControl('Listen');
  return app;
}

test('changing speed speaks every sentence exactly once', async () => {
  const app = await startListening();

  await pressControl('1.25× speed', 'radio');
  await finishUtterances(app, 2);
  await pressControl('0.75× speed', 'radio');
  await finishUtterances(app, 5);

  expect(getSpokenTexts(app)).toEqual(SENTENCES);
});

test('a new speed applies from the next sentence', async () => {
  const app = await startListening();

  await pressControl('1.25× speed', 'radio');
  await finishUtterances(app);

  expect(app.services.speech.startedUtterances.map(({ rate }) => rate)).toEqual([1, 1.25]);
});

test('a double tap on Pause stays paused on the same sentence', async () => {
  const app = await startListening();

  pressWithoutDelay('Pause');
  await pressControl('Listen');

  expect(getSpokenTexts(app)).toEqual(['Falls kill.']);
  expect(getUnderlinedTexts()).toEqual(['Falls kill.']);
});

test('Listen resumes at the interrupted sentence', async () => {
  const app = await startListening();
  await finishUtterances(app, 2);
  await pressControl('Pause');

  await pressControl('Listen');

  expect(app.services.speech.currentUtterance.text).toBe('Rails come first.');
});

test('a late callback from a replaced utterance is ignored', async () => {
  const app = await startListening();

  await pressControl('Next sentence');
  await finishUtterances(app, 6);

  expect(getSpokenTexts(app)).toEqual(SENTENCES);
});

test('tapping a sentence while listening speaks from there', async () => {
  const app = await startListening();

  await tapWord(1, 3);

  expect(app.services.speech.currentUtterance.text).toBe('Nets come second.');
});

test('moving to the next sentence re-renders at most two paragraphs', async () => {
  const MeasuredText = jest.fn((props) => <Text {...props} />);
  const app = await startListening({ services: { MeasuredText } });
  await finishUtterances(app);
  MeasuredText.mockClear();

  await finishUtterances(app);

  expect(MeasuredText).toHaveBeenCalledTimes(2);
});

test('a spoken sentence below the viewport is scrolled into view', async () => {
  const app = await startListening();

  await finishUtterances(app, 3);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1058, animated: true });
});

test('the text does not scroll under a finger that is dragging it', async () => {
  const app = await startListening();
  fireEvent(screen.getByTestId('chapter-scroll'), 'scrollBeginDrag');
  ScrollView.prototype.scrollTo.mockClear();

  await finishUtterances(app, 3);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('the screen is kept awake only once listening starts', async () => {
  useKeepAwake.mockClear();
  await renderChapter();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await pressControl('Listen');

  expect(useKeepAwake).toHaveBeenCalled();
});

test('listening to the end marks the chapter read', async () => {
  const app = await startListening();

  await finishUtterances(app, SENTENCES.length);
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Falls, 1 min · Read' })).toBeOnTheScreen();
});

test.each(['Back', 'Highlights'])('leaving by %s stops the audio', async (buttonName) => {
  const app = await startListening();

  await pressControl(buttonName);

  expect(app.services.speech.currentUtterance).toBeUndefined();
});

test('leaving the app pauses the audio', async () => {
  const app = await startListening();

  await backgroundApp(app, 1000);

  expect(app.services.speech.currentUtterance).toBeUndefined();
});

test('an engine error is reported', async () => {
  const app = await startListening();

  await act(async () => app.services.speech.endUtterance('onError'));

  expect(screen.getByText('The voice stopped working. Try again.')).toBeOnTheScreen();
});

test('an engine error leaves Listen enabled', async () => {
  const app = await startListening();

  await act(async () => app.services.speech.endUtterance('onError'));

  expect(screen.getByRole('button', { name: 'Listen' })).toBeEnabled();
});

test('a translated chapter is spoken in a voice for its language', async () => {
  const app = await startListening({ prepare: selectRomanian });

  expect(app.services.speech.currentUtterance).toMatchObject({
    text: 'Căderile ucid.',
    voiceIdentifier: 'ro-RO-local',
  });
});

test('with no voice, Listen is disabled with a note on installing one', async () => {
  await renderChapter({ speech: { voices: [] } });

  expect(screen.getByRole('button', { name: 'Listen' })).toBeDisabled();
  expect(screen.getByText(/no voice for English\. Add one in Settings/)).toBeOnTheScreen();
});

test('a voice list that arrives after the timeout enables Listen', async () => {
  await renderChapter({ speech: { voiceListDelayMs: 10_000 } });
  await advanceTime(5000);
  expect(screen.getByRole('button', { name: 'Listen' })).toBeDisabled();

  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Listen' })).toBeEnabled();
});

test('a voice installed while the app is in the background enables Listen', async () => {
  const app = await renderChapter({ speech: { voices: [] } });

  app.services.speech.voices = FAKE_VOICES;
  await backgroundApp(app, 1000);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Listen' })).toBeEnabled();
});
