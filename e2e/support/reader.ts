const LONG_PRESS_MS = 600;

/** Returns the centre of the first `word` in the paragraph that contains `paragraphText`. */
function getWordCenter(page, paragraphText, word) {
  return page
    .locator('div[dir="auto"]', { hasText: paragraphText })
    .filter({ visible: true })
    .evaluate((paragraph, text) => {
      const node = [...paragraph.children]
        .map((span) => span.firstChild)
        .find(({ data }) => data.includes(text));
      const range = document.createRange();
      range.setStart(node, node.data.indexOf(text));
      range.setEnd(node, node.data.indexOf(text) + text.length);
      const { x, y, width, height } = range.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    }, word);
}

/** Long-presses `word`, drags to `endWord` and releases. */
export async function selectWords(page, paragraphText, word, endWord = word) {
  const start = await getWordCenter(page, paragraphText, word);
  const end = await getWordCenter(page, paragraphText, endWord);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(end.x, end.y, { steps: 5 });
  await page.mouse.up();
}
