import { screen } from '@testing-library/react-native';
import * as questionCardModule from '@/components/question/QuestionCard';
import { library } from '../support/device';
import {
  createGuideDevice,
  finishUtterances,
  getSpokenTexts,
  QUESTION,
  selectRomanian,
} from '../support/guideActions';
import { advanceTime, openTab, pressControl, renderApp } from '../support/renderApp';
import { chooseAnswer } from '../support/screenActions';

const ROMANIAN_STEM = 'Când lucrezi la înălțime?';
const LOCKED_CHAPTER_QUESTION = library
  .getTopicQuestions(1)
  .map(({ id }) => library.getQuestion(id))
  .find(({ chapterId }) => chapterId === 'ch-01-2');

/** Opens a practice set or a mock whose first question is `question`. */
async function renderQuestion(mode, { question = QUESTION, isRomanian = false } = {}) {
  const app = await renderApp({
    device: createGuideDevice(),
    prepare(launch) {
      if (isRomanian) selectRomanian(launch);
      const questionIds = [question.id, 'q-02-001'];
      launch.stores[mode].getState().start({ title: 'Set', mockExamId: null, questionIds });
    },
  });
  await openTab(mode === 'mock' ? 'Mocks' : 'Practice');
  await pressControl(/^Resume /);
  return app;
}

describe('practice', () => {
  test('the stem is spoken, then the options in the order shown', async () => {
    const app = await renderQuestion('practice');
    const [first, second, third, fourth] = screen
      .getAllByRole('radio')
      .map(({ props }) => props.accessibilityLabel);

    await pressControl('Read question aloud');
    await finishUtterances(app, 5);

    expect(getSpokenTexts(app)).toEqual([
      QUESTION.stem,
      `A: ${first}`,
      `B: ${second}`,
      `C: ${third}`,
      `D: ${fourth}`,
    ]);
  });

  test('answering stops the question being read', async () => {
    const app = await renderQuestion('practice');
    await pressControl('Read question aloud');

    await chooseAnswer(app, 'practice', true);

    expect(app.services.speech.currentUtterance).toBeUndefined();
  });

  test('reading the explanation replaces reading the question', async () => {
    const app = await renderQuestion('practice');
    await chooseAnswer(app, 'practice', true);
    await pressControl('Read question aloud');

    await pressControl('Read explanation aloud');
    await finishUtterances(app, 2);

    expect(getSpokenTexts(app)).toEqual([QUESTION.stem, 'That’s right.', QUESTION.explanation]);
  });

  test('an untranslated question is spoken in an English voice', async () => {
    const question = LOCKED_CHAPTER_QUESTION;
    const app = await renderQuestion('practice', { question, isRomanian: true });

    await pressControl('Read question aloud');

    expect(app.services.speech.currentUtterance.voiceIdentifier).toBe('en-GB-local');
  });

  test('with no voice, a tap says how to install one', async () => {
    const app = await renderQuestion('practice', { isRomanian: true });
    app.services.speech.voices = [];

    await pressControl('Read question aloud');

    expect(screen.getByText(/no voice for Romanian\. Add one in Settings/)).toBeOnTheScreen();
  });

  test('Read more opens the chapter that teaches the question', async () => {
    const app = await renderQuestion('practice');
    await chooseAnswer(app, 'practice', false);

    await pressControl('Read more');

    expect(screen.getByRole('heading', { name: 'Falls' })).toBeOnTheScreen();
  });

  test('Read more opens the Paywall for a locked chapter', async () => {
    const app = await renderQuestion('practice', { question: LOCKED_CHAPTER_QUESTION });
    await chooseAnswer(app, 'practice', false);

    await pressControl('Read more, Locked');

    expect(screen.getByRole('heading', { name: 'Revise every topic' })).toBeOnTheScreen();
  });
});

describe('mock', () => {
  test('shows the question in English', async () => {
    await renderQuestion('mock', { isRomanian: true });

    expect(screen.getByRole('heading', { name: QUESTION.stem })).toBeOnTheScreen();
  });

  test('speaks the study language', async () => {
    const app = await renderQuestion('mock', { isRomanian: true });

    await pressControl('Read question aloud');

    expect(app.services.speech.currentUtterance).toMatchObject({
      text: ROMANIAN_STEM,
      voiceIdentifier: 'ro-RO-local',
    });
  });

  test('Show translation shows the study language', async () => {
    await renderQuestion('mock', { isRomanian: true });

    await pressControl('Show translation');

    expect(screen.getByRole('heading', { name: ROMANIAN_STEM })).toBeOnTheScreen();
  });

  test('moving to the next question stops the voice', async () => {
    const app = await renderQuestion('mock');
    await pressControl('Read question aloud');

    await pressControl('Next');

    expect(app.services.speech.currentUtterance).toBeUndefined();
  });

  test('a timer tick does not re-render the question', async () => {
    const QuestionCard = jest.spyOn(questionCardModule, 'QuestionCard');
    await renderQuestion('mock');
    expect(QuestionCard).toHaveBeenCalled();
    QuestionCard.mockClear();

    await advanceTime(5000);

    expect(QuestionCard).not.toHaveBeenCalled();
  });
});
