import {
  createGuideDevice,
  finishUtterances,
  getUnderlinedTexts,
  getHighlightedTexts,
  longPressWord,
  openFirstChapter,
} from '../support/guideActions';
import { openTab, pressControl, renderApp, restartApp } from '../support/renderApp';

test('acceptance check 10: sentences are marked in turn, and a highlight persists after a restart', async () => {
  const app = await renderApp({ device: createGuideDevice() });
  await openFirstChapter();

  await pressControl('Listen');
  expect(getUnderlinedTexts()).toEqual(['Falls kill.']);
  await finishUtterances(app);
  expect(getUnderlinedTexts()).toEqual(['Use a platform, e.g. a tower.']);
  await longPressWord(1, 4);

  await restartApp(app);
  await openTab('Guide');
  await pressControl('Highlights, 1 saved');
  expect(getHighlightedTexts()).toEqual(['Nets come second.']);
});
