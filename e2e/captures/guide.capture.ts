import { test } from '@playwright/test';
import { chooseAnswer, openApp, openTab, tap } from '../support/app';
import { capture } from '../support/capture';
import { selectWords } from '../support/reader';

const ROMANIAN = { settings: { languageCode: 'ro' } };

test('reading, listening and highlighting', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await capture(page, 'guide-new');
  await tap(page, 'Highlights, None saved yet');
  await capture(page, 'highlights-empty');
  await tap(page, 'Back to reading');
  await tap(page, 'Start reading');
  await capture(page, 'chapter');
  await selectWords(page, 'Falls kill more', 'minimum');
  await selectWords(page, 'Falls kill more', 'roof', 'platform');
  await tap(page, 'Listen');
  await tap(page, 'Next sentence');
  await capture(page, 'chapter-listening');
  await tap(page, 'Pause');
  await page.getByText('Key points').evaluate((element) => element.scrollIntoView());
  await capture(page, 'chapter-key-points');
  await page.getByRole('button', { name: 'Practise this topic' }).scrollIntoViewIfNeeded();
  await capture(page, 'chapter-end');
  await tap(page, 'Back');
  await capture(page, 'guide-read');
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
  await tap(page, /^Ladders and stepladders/);
  await page.evaluate(() => globalThis.devControls.setEntitlement('expired'));
  await capture(page, 'chapter-locked');
  await tap(page, 'Back');
  await tap(page, 'Highlights, 3 saved');
  await capture(page, 'highlights');
  await tap(page, /^Delete highlight: The law/);
  await capture(page, 'highlights-delete');
});

test('every free chapter read', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    const { content, guide } = globalThis.devControls.stores;
    const chapters = content.getState().library.chapterSummaries.filter(({ isFree }) => isFree);
    chapters.forEach(({ id }) => guide.getState().markRead(id));
  });
  await openTab(page, 'Guide');
  await capture(page, 'guide-free-finished');
});

test('no voice', async ({ page }) => {
  await openApp(page, ROMANIAN);
  await page.evaluate(() => {
    globalThis.devControls.services.speech.getVoices = async () => [];
  });
  await openTab(page, 'Guide');
  await tap(page, 'Start reading');
  await capture(page, 'chapter-no-voice');
});

test('read aloud', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Practice');
  await tap(page, /^Working at Height/);
  await tap(page, 'Start 10 questions');
  await tap(page, 'Read question aloud');
  await capture(page, 'read-aloud-question');
  await chooseAnswer(page, 'practice', false);
  await capture(page, 'read-aloud-explanation');
});

test('a mock in a study language', async ({ page }) => {
  await openApp(page, ROMANIAN);
  await openTab(page, 'Mocks');
  await tap(page, /^Mock exam 1,/);
  await tap(page, 'Start exam');
  await capture(page, 'read-aloud-mock');
});
