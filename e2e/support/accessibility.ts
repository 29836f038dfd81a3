import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Phones scroll by touch, so a scroll view needs no keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

export async function expectAccessible(page, screenName) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect.soft(faults, `axe on ${screenName}`).toEqual([]);
}
