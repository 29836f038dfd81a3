import { test } from '@playwright/test';
import {
  chooseAnswer,
  expectText,
  openApp,
  openTab,
  setEntitlement,
  startMock,
  startPractice,
  tapControl,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { selectWords } from '../support/reader';
import { suppressTimers } from '../support/time';

const TOAST_TIMEOUT_MS = 4000;
const ROMANIAN = { settings: { languageCode: 'ro' } };

test('reading, listening and highlighting', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await captureScreen(page, 'guide-new');
  await tapControl(page, 'Highlights, None saved yet');
  await captureScreen(page, 'highlights-empty');
  await tapControl(page, 'Go back');
  await tapControl(page, 'Start reading');
  await captureScreen(page, 'chapter');
  await selectWords(page, 'Falls kill more', 'minimum');
  await selectWords(page, 'Falls kill more', 'roof', 'platform');
  await tapControl(page, 'Listen');
  await tapControl(page, 'Next sentence');
  await captureScreen(page, 'chapter-listening');
  await tapControl(page, 'Pause');
  await captureScreen(page, 'chapter-key-points', { anchorText: 'Key points' });
  await captureScreen(page, 'chapter-end', { anchorText: 'Next chapter' });
  await tapControl(page, 'Back');
  await captureScreen(page, 'guide-read');
});

test('premium ends', async ({ page }) => {
  await openApp(page, { plan: 'monthly' });
  await openTab(page, 'Guide');
  await page.evaluate(() => {
    const { content, highlights } = globalThis.devControls.stores;
    for (const chapterId of ['ch-03-1', 'ch-01-2', 'ch-01-1']) {
      const paragraphs = content.getState().library.getChapter(chapterId).body;
      const range = { paragraphIndex: 1, start: 0, end: paragraphs[1].indexOf('. ') + 1 };
      highlights.getState().add({ chapterId, languageCode: 'en', paragraphs }, range);
    }
  });
  await tapControl(page, /^Ladders and stepladders/);
  await setEntitlement(page, 'expired');
  await captureScreen(page, 'chapter-locked');
  await tapControl(page, 'Back');
  await tapControl(page, 'Highlights, 3 saved');
  await captureScreen(page, 'highlights');
  await tapControl(page, /^Delete highlight: The law/);
  await captureScreen(page, 'highlights-delete');
});

test('every free chapter read', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    const { content, guide } = globalThis.devControls.stores;
    const chapters = content.getState().library.chapterSummaries.filter(({ isFree }) => isFree);
    chapters.forEach(({ id }) => guide.getState().markRead(id));
  });
  await openTab(page, 'Guide');
  await captureScreen(page, 'guide-free-finished');
});

test('every chapter read', async ({ page }) => {
  await openApp(page, { plan: 'lifetime' });
  await page.evaluate(() => {
    const { guide, content } = globalThis.devControls.stores;
    for (const { id } of content.getState().library.chapterSummaries) guide.getState().markRead(id);
  });
  await openTab(page, 'Guide');
  await captureScreen(page, 'guide-finished');
});

test('no voice', async ({ page }) => {
  await openApp(page, ROMANIAN);
  await page.evaluate(() => {
    globalThis.devControls.services.speech.getVoices = async () => [];
  });
  await openTab(page, 'Guide');
  await tapControl(page, 'Start reading');
  await captureScreen(page, 'chapter-no-voice');
});

test('read aloud', async ({ page }) => {
  await openApp(page);
  await startPractice(page, 'Working at Height');
  await tapControl(page, 'Read question aloud');
  await captureScreen(page, 'read-aloud-question');
  await chooseAnswer(page, 'practice', false);
  await captureScreen(page, 'read-aloud-explanation');
});

test('a mock in a study language', async ({ page }) => {
  await openApp(page, ROMANIAN);
  await startMock(page, 1);
  await captureScreen(page, 'read-aloud-mock');
});

test('a chapter that an update removes', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await tapControl(page, 'Start reading');
  await selectWords(page, 'Falls kill more', 'minimum');
  await page.evaluate(() => {
    const { content } = globalThis.devControls.stores;
    const { library } = content.getState();
    content.setState({
      library: { ...library, chapterSummaries: library.chapterSummaries.slice(1) },
    });
  });
  await captureScreen(page, 'chapter-removed');
  await tapControl(page, 'Open the study guide');
  await tapControl(page, 'Highlights, 1 saved');
  await captureScreen(page, 'highlights-removed-chapter');
});

test('the highlight limit', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await tapControl(page, 'Start reading');
  await page.evaluate(() =>
    globalThis.devControls.stores.highlights.setState({ add: () => false }),
  );
  await suppressTimers(page, TOAST_TIMEOUT_MS);
  await selectWords(page, 'Falls kill more', 'minimum');
  await expectText(page, /^Your highlights are full/);
  await captureScreen(page, 'highlights-full');
});
