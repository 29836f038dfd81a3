import {
  createGuideDevice,
  finishUtterances,
  getUnderlinedTexts,
  getYellowTexts,
  longPress,
  openFirstChapter,
} from '../support/guideActions';
import { openTab, pressControl, renderApp, restartApp } from '../support/renderApp';

test('acceptance check 10: sentences are marked in turn, and a highlight outlives a restart', async () => {
  const app = await renderApp({ device: createGuideDevice() });
  await openFirstChapter();

  await pressControl('Listen');
  expect(getUnderlinedTexts()).toEqual(['Falls kill.']);
  await finishUtterances(app);
  expect(getUnderlinedTexts()).toEqual(['Use a platform, e.g. a tower.']);
  await longPress(1, 4);

  await restartApp(app);
  await openTab('Guide');
  await pressControl('Highlights, 1 saved');
  expect(getYellowTexts()).toEqual(['Nets come second.']);
});
