import type { Point } from './point';

/** A laid-out line, as `onTextLayout` reports it. The lines' texts join to form the paragraph. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Advance widths of Inter Regular in em, by character class. */
const CHARACTER_WIDTHS = [
  { characters: " iîjlłI.,:;'’!", width: 0.26 },
  { characters: 'frtț1()-/', width: 0.36 },
  { characters: 'mwMW%', width: 0.86 },
  { characters: 'ABCDGHKNOPQRTUVXY', width: 0.7 },
];
const DEFAULT_CHARACTER_WIDTH = 0.58;

function getCharacterWidth(character: string): number {
  const characterClass = CHARACTER_WIDTHS.find(({ characters }) => characters.includes(character));
  return characterClass?.width ?? DEFAULT_CHARACTER_WIDTH;
}

/** React Native reports no glyph positions, so `line.width` is shared out by character width. */
function getOffsetInLine(line: TextLine, x: number): number {
  const widths = line.text.split('').map(getCharacterWidth);
  const totalWidth = widths.reduce((sum, width) => sum + width, 0);
  let remainingWidth = ((x - line.x) / line.width) * totalWidth;
  for (const [offset, width] of widths.entries()) {
    remainingWidth -= width;
    if (remainingWidth < 0) return offset;
  }
  return line.text.length - 1;
}

/** Returns the offset of the character at `point`: the first above the text, the last below it. */
export function getOffsetAtPoint(lines: readonly TextLine[], { x, y }: Point): number {
  if (y < 0) return 0;
  let lineStart = 0;
  for (const line of lines) {
    if (y < line.y + line.height) return lineStart + getOffsetInLine(line, x);
    lineStart += line.text.length;
  }
  return Math.max(0, lineStart - 1);
}

export function findLineAtOffset(lines: readonly TextLine[], offset: number): TextLine | undefined {
  let lineEnd = 0;
  return lines.find(({ text }) => {
    lineEnd += text.length;
    return offset < lineEnd;
  });
}
