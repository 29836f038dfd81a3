import { test } from '@playwright/test';
import { chooseAnswer, openApp, openTab, tapControl } from '../support/app';
import { captureScreen } from '../support/capture';
import { selectWords } from '../support/reader';

const ROMANIAN = { settings: { languageCode: 'ro' } };

test('reading, listening and highlighting', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await captureScreen(page, 'guide-new');
  await tapControl(page, 'Highlights, None saved yet');
  await captureScreen(page, 'highlights-empty');
  await tapControl(page, 'Back to reading');
  await tapControl(page, 'Start reading');
  await captureScreen(page, 'chapter');
  await selectWords(page, 'Falls kill more', 'minimum');
  await selectWords(page, 'Falls kill more', 'roof', 'platform');
  await tapControl(page, 'Listen');
  await tapControl(page, 'Next sentence');
  await captureScreen(page, 'chapter-listening');
  await tapControl(page, 'Pause');
  await page.getByText('Key points').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'chapter-key-points');
  await page.getByRole('button', { name: 'Practise this topic' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'chapter-end');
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
  await page.evaluate(() => globalThis.devControls.setEntitlement('expired'));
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
  await openTab(page, 'Practice');
  await tapControl(page, /^Working at Height/);
  await tapControl(page, 'Start 10 questions');
  await tapControl(page, 'Read question aloud');
  await captureScreen(page, 'read-aloud-question');
  await chooseAnswer(page, 'practice', false);
  await captureScreen(page, 'read-aloud-explanation');
});

test('a mock in a study language', async ({ page }) => {
  await openApp(page, ROMANIAN);
  await openTab(page, 'Mocks');
  await tapControl(page, /^Mock exam 1,/);
  await tapControl(page, 'Start exam');
  await captureScreen(page, 'read-aloud-mock');
});
