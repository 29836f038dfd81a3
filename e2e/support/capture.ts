import path from 'node:path';
import { expectAccessible } from './accessibility';
import { scrollToText, setDevSettings } from './app';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');
const REGULAR_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 568 };

const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', size: REGULAR_SIZE, fontScale: 1 },
  { suffix: 'dark', colorScheme: 'dark', size: REGULAR_SIZE, fontScale: 1 },
  { suffix: 'small', colorScheme: 'light', size: SMALL_SIZE, fontScale: 1 },
  { suffix: 'large-text', colorScheme: 'dark', size: REGULAR_SIZE, fontScale: 2 },
  { suffix: 'small-large-text', colorScheme: 'light', size: SMALL_SIZE, fontScale: 2 },
];
const AUDITED_SUFFIXES = ['light', 'dark'];

/** Runs in the page. The browser has no font scale, so this scales text as a phone would. */
function scaleText(fontScale) {
  function getScaleLimit(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;
  const rules = [...document.querySelectorAll('[dir="auto"]')].map((element, index) => {
    const scale = Math.min(fontScale, getScaleLimit(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  rules.push(
    '[data-text-index] span { font-size: inherit !important; line-height: inherit !important; }',
  );
  const style = Object.assign(document.createElement('style'), { id: 'font-scale' });
  document.head.appendChild(style).textContent = rules.join('\n');
}

async function applyVariant(page, { colorScheme, size, fontScale }) {
  await page.evaluate(scaleText, 1);
  await setDevSettings(page, { fontScale });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(size);
  await page.waitForTimeout(200);
  await page.evaluate(scaleText, fontScale);
}

export function saveScreenshot(page, name) {
  return page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/**
 * Saves the current screen in every variant, and runs axe on it in both themes. `anchorText` is
 * scrolled to the top in each variant, since the layouts differ in height.
 */
export async function captureScreen(page, name, { anchorText } = {}) {
  for (const variant of VARIANTS) {
    const variantName = `${name}.${variant.suffix}`;
    await applyVariant(page, variant);
    if (anchorText) await scrollToText(page, anchorText);
    await saveScreenshot(page, variantName);
    if (AUDITED_SUFFIXES.includes(variant.suffix)) await expectAccessible(page, variantName);
  }
  await applyVariant(page, VARIANTS[0]);
}
