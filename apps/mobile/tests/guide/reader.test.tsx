import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  createGuideDevice,
  getHighlightedTexts,
  layOutChapter,
  longPressWord,
  openFirstChapter,
  selectRomanian,
  tapWord,
} from '../support/guideActions';
import { advanceTime, openTab, pressControl, renderApp, restartApp } from '../support/renderApp';

const PAYWALL_HEADING = { name: 'Revise every topic' };
const SECOND_CHAPTER = /^Ladders and stepladders, /;

async function renderChapter(prepare) {
  const app = await renderApp({ device: createGuideDevice(), prepare });
  await openFirstChapter();
  return app;
}

async function scrollChapter(y) {
  fireEvent.scroll(screen.getByTestId('chapter-scroll'), {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: 5000 },
      layoutMeasurement: { height: 600 },
    },
  });
  await advanceTime();
}

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

describe('chapters', () => {
  test('a locked chapter opens the Paywall', async () => {
    await renderApp();
    await openTab('Guide');

    await pressControl(SECOND_CHAPTER);

    expect(screen.getByRole('heading', PAYWALL_HEADING)).toBeOnTheScreen();
  });

  test('an open chapter locks when premium ends', async () => {
    const app = await renderApp({ plan: 'monthly' });
    await openTab('Guide');
    await pressControl(SECOND_CHAPTER);

    await act(() => app.setEntitlement('expired'));

    expect(screen.getByText('This chapter is Premium')).toBeOnTheScreen();
  });

  test('the reader reopens at its position after a restart', async () => {
    const app = await renderChapter();
    await scrollChapter(2100);
    await restartApp(app);

    await openFirstChapter();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1968, animated: false });
  });

  test('scrolling to the end marks the chapter read', async () => {
    await renderChapter();

    await scrollChapter(4400);
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Falls, 1 min · Read' })).toBeOnTheScreen();
  });

  test('Continue reading skips read and locked chapters', async () => {
    await renderApp({ prepare: ({ stores }) => stores.guide.getState().markRead('ch-01-1') });
    await openTab('Guide');

    await pressControl('Continue reading');

    expect(screen.getByRole('heading', { name: 'Your back and the law' })).toBeOnTheScreen();
  });

  test('Practise this topic opens Practice setup', async () => {
    await renderChapter();

    await pressControl('Practise this topic');

    expect(screen.getByRole('button', { name: 'Start 10 questions' })).toBeOnTheScreen();
  });
});

describe('highlights', () => {
  test('a long-press marks the sentence', async () => {
    await renderChapter();

    await longPressWord(0, 5);

    expect(getHighlightedTexts()).toEqual(['Use a platform, e.g. a tower.']);
  });

  test('a long-press and drag marks a range of words', async () => {
    await renderChapter();

    await longPressWord(1, 3, { endWordIndex: 1 });

    expect(getHighlightedTexts()).toEqual(['come first. Nets']);
  });

  test('a cancelled gesture saves nothing', async () => {
    await renderChapter();

    await longPressWord(1, 0, { endState: State.CANCELLED });

    expect(getHighlightedTexts()).toEqual([]);
  });

  test('the Highlight button marks the tapped sentence', async () => {
    await renderChapter();
    await tapWord(1, 0);

    await pressControl('Highlight this sentence');

    expect(getHighlightedTexts()).toEqual(['Rails come first.']);
  });

  test('overlapping highlights are listed as one', async () => {
    await renderChapter();
    await longPressWord(1, 0);
    await longPressWord(1, 2, { endWordIndex: 3 });

    await pressControl('Highlights');

    expect(getHighlightedTexts()).toEqual(['Rails come first. Nets']);
  });

  test('the list opens a highlight at its line in the chapter', async () => {
    await renderChapter();
    await longPressWord(1, 4);
    await pressControl('Back');
    await pressControl('Highlights, 1 saved');

    await pressControl('Nets come second. From Falls');
    layOutChapter();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1058, animated: false });
  });

  test('a highlight opens in the language that it was saved in', async () => {
    await renderChapter(selectRomanian);
    await longPressWord(0, 0);
    await pressControl('Show English');
    await pressControl('Highlights');

    await pressControl('Căderile ucid. From Falls');

    expect(getHighlightedTexts()).toEqual(['Căderile ucid.']);
  });

  test('deleting a highlight from the list clears it from the chapter', async () => {
    await renderChapter();
    await longPressWord(0, 0);
    await pressControl('Highlights');

    await pressControl('Delete highlight: Falls kill.');
    await pressControl('Delete');
    await pressControl('Go back');

    expect(getHighlightedTexts()).toEqual([]);
  });

  test('a highlight in a chapter that is now locked stays listed, behind the Paywall', async () => {
    const chapterText = { chapterId: 'ch-01-2', languageCode: 'en', paragraphs: ['Tie it.'] };
    await renderApp({
      prepare: ({ stores }) =>
        stores.highlights.getState().add(chapterText, { paragraphIndex: 0, start: 0, end: 7 }),
    });
    await openTab('Guide');
    await pressControl('Highlights, 1 saved');

    await pressControl('Tie it. From Ladders and stepladders, Locked');

    expect(screen.getByRole('heading', PAYWALL_HEADING)).toBeOnTheScreen();
  });

  test('a locked highlight leaves the displayed language unchanged', async () => {
    const chapterText = { chapterId: 'ch-01-2', languageCode: 'ro', paragraphs: ['Leag-o.'] };
    await renderApp({
      prepare(launch) {
        selectRomanian(launch);
        launch.stores.highlights
          .getState()
          .add(chapterText, { paragraphIndex: 0, start: 0, end: 7 });
      },
    });
    await openTab('Guide');
    await pressControl('Show English');
    await pressControl('Highlights, 1 saved');

    await pressControl(/^Leag-o\./);
    await pressControl('Close');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Show translation' })).toBeOnTheScreen();
  });
});
