import type { TextRange } from './textRange';

export interface TextSpan extends TextRange {
  isHighlighted: boolean;
  isSpoken: boolean;
}

/** Cuts a paragraph of `length` characters at the edges of its highlighted and spoken ranges. */
export function splitSpans(
  length: number,
  highlightRanges: readonly TextRange[],
  spokenRange: TextRange | null,
): TextSpan[] {
  const spokenRanges = spokenRange ? [spokenRange] : [];
  const edges = [...highlightRanges, ...spokenRanges].flatMap(({ start, end }) => [start, end]);
  const starts = [...new Set([0, ...edges])]
    .filter((offset) => offset < length)
    .sort((first, second) => first - second);
  return starts.map((start, index) => {
    const containsStart = (range: TextRange): boolean => range.start <= start && start < range.end;
    return {
      start,
      end: starts[index + 1] ?? length,
      isHighlighted: highlightRanges.some(containsStart),
      isSpoken: spokenRanges.some(containsStart),
    };
  });
}
