/** Offsets into a paragraph. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Returns the whole words between two character offsets, given in either order. */
export function getWordRange(text: string, anchorOffset: number, focusOffset: number): TextRange {
  // An offset on a space belongs to the word before it.
  const firstOffset = Math.min(anchorOffset, focusOffset);
  const start = text.slice(0, firstOffset).lastIndexOf(' ') + 1;
  const spaceOffset = text.indexOf(' ', Math.max(anchorOffset, focusOffset));
  return { start, end: spaceOffset === -1 ? text.length : spaceOffset };
}
