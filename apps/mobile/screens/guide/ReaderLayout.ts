import type { ParagraphRange } from '@/domain/guide';
import { findLineAtOffset, type TextLine } from '@/domain/textLayout';

export interface VerticalExtent {
  top: number;
  bottom: number;
}

/** The measured geometry of a chapter. It is kept out of React state, so measuring renders nothing. */
export class ReaderLayout {
  /** True while a finger is scrolling or selecting, when the text must not move under it. */
  isTouchActive = false;
  private readonly paragraphTops: number[] = [];
  private readonly paragraphLines: (readonly TextLine[])[] = [];

  setTouchActive(isTouchActive: boolean): void {
    this.isTouchActive = isTouchActive;
  }

  setParagraphTop(paragraphIndex: number, top: number): void {
    this.paragraphTops[paragraphIndex] = top;
  }

  setLines(paragraphIndex: number, lines: readonly TextLine[]): void {
    this.paragraphLines[paragraphIndex] = lines;
  }

  getLines(paragraphIndex: number): readonly TextLine[] {
    return this.paragraphLines[paragraphIndex] ?? [];
  }

  /** Returns the last paragraph that starts at or above `y`, or 0. */
  getParagraphIndexAt(y: number): number {
    return this.paragraphTops.reduce((lastIndex, top, index) => (top <= y ? index : lastIndex), 0);
  }

  /** Returns the extent of `range` in the scroll content, or null until it has been measured. */
  getExtent({ paragraphIndex, start, end }: ParagraphRange): VerticalExtent | null {
    const paragraphTop = this.paragraphTops[paragraphIndex];
    const firstLine = findLineAtOffset(this.getLines(paragraphIndex), start);
    const lastLine = findLineAtOffset(this.getLines(paragraphIndex), end - 1);
    if (paragraphTop === undefined || !firstLine || !lastLine) return null;
    return { top: paragraphTop + firstLine.y, bottom: paragraphTop + lastLine.y + lastLine.height };
  }
}
