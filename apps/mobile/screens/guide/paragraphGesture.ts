import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { findSentence, type Sentence } from '@/domain/guide';
import { getWordRange, type TextRange } from '@/domain/textRange';
import type { Point } from '@/domain/point';
import { getOffsetAtPoint } from '@/domain/textLayout';
import { playTapHaptic } from '@/services/feedback';
import type { ReaderLayout } from './ReaderLayout';

const LONG_PRESS_DURATION_MS = 400;
/** Movement below this distance, in points, is not a drag. */
const DRAG_DISTANCE = 16;
const MAX_TAP_DISTANCE = 10;

interface ParagraphGestureOptions {
  paragraphIndex: number;
  text: string;
  sentences: readonly Sentence[];
  layout: ReaderLayout;
  onTapSentence(sentence: Sentence): void;
  /** Null when the gesture ends or is cancelled. */
  onChangeSelection(range: TextRange | null): void;
  onSelect(range: TextRange): void;
}

/**
 * The state of one paragraph's gestures. It is an object because the worklets Babel plugin copies
 * the variables that a gesture callback captures, so assignments to them would be lost.
 */
class ParagraphSelection {
  private anchor: Point = { x: 0, y: 0 };
  private isDragging = false;
  private range: TextRange | null = null;

  constructor(private readonly options: ParagraphGestureOptions) {}

  tapSentence(point: Point): void {
    const sentence = this.findSentenceAt(point);
    if (sentence) this.options.onTapSentence(sentence);
  }

  startSelection(point: Point): void {
    this.options.layout.setTouchActive(true);
    this.anchor = point;
    this.isDragging = false;
    const sentence = this.findSentenceAt(point);
    if (sentence) this.setRange(sentence);
  }

  extendSelection(point: Point): void {
    const { anchor, options } = this;
    this.isDragging ||= Math.hypot(point.x - anchor.x, point.y - anchor.y) > DRAG_DISTANCE;
    if (!this.isDragging) return;
    this.setRange(getWordRange(options.text, this.getOffset(anchor), this.getOffset(point)));
  }

  endSelection(isCompleted: boolean): void {
    if (isCompleted && this.range) this.options.onSelect(this.range);
    this.range = null;
    this.options.onChangeSelection(null);
    this.options.layout.setTouchActive(false);
  }

  private getOffset(point: Point): number {
    return getOffsetAtPoint(this.options.layout.getLines(this.options.paragraphIndex), point);
  }

  private findSentenceAt(point: Point): Sentence | undefined {
    return findSentence(this.options.sentences, this.options.paragraphIndex, this.getOffset(point));
  }

  private setRange(range: TextRange): void {
    if (range.start === this.range?.start && range.end === this.range.end) return;
    this.range = range;
    playTapHaptic();
    this.options.onChangeSelection(range);
  }
}

/** A tap picks a sentence. A long-press selects a sentence, and dragging from it selects words. */
export function createParagraphGesture(options: ParagraphGestureOptions): ComposedGesture {
  const selection = new ParagraphSelection(options);

  // The pan fails if the finger moves before the long-press, which leaves the touch to scrolling.
  const selectGesture = Gesture.Pan()
    .withTestId(`select-paragraph-${options.paragraphIndex}`)
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart((point) => selection.startSelection(point))
    .onUpdate((point) => selection.extendSelection(point))
    .onEnd((_, isCompleted) => selection.endSelection(isCompleted));

  const tapGesture = Gesture.Tap()
    .withTestId(`tap-paragraph-${options.paragraphIndex}`)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => selection.tapSentence(point));

  return Gesture.Race(selectGesture, tapGesture);
}
