import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import type { ParagraphRange } from '@/domain/guide';
import { ReaderLayout } from './ReaderLayout';

/** The gap left above text that is scrolled to. */
const SCROLL_MARGIN = SPACING.xxl;
/** A chapter is read once no more than this height is left below the viewport. */
const END_DISTANCE = 120;
const SCROLL_EVENT_INTERVAL_MS = 100;

interface ReaderScrollOptions {
  chapterId: string;
  /** Scrolled to once, as soon as it has been measured. Only the first value is used. */
  initialRange: ParagraphRange | null;
  /** Kept in view. */
  currentRange: ParagraphRange | undefined;
}

interface ReaderScroll {
  layout: ReaderLayout;
  scrollRef: RefObject<ScrollView | null>;
  scrollProps: ScrollViewProps;
  /** Call after each change to `layout`. */
  restorePosition(): void;
}

/** Restores and saves the reading position, marks the chapter read and follows `currentRange`. */
export function useReaderScroll({
  chapterId,
  initialRange,
  currentRange,
}: ReaderScrollOptions): ReaderScroll {
  const { savePosition, markRead } = useStores().guide.getState();
  const isMotionReduced = useReducedMotion();
  const [layout] = useState(() => new ReaderLayout());
  const scrollRef = useRef<ScrollView>(null);
  const pendingRangeRef = useRef(initialRange);
  const viewportRef = useRef({ top: 0, height: 0 });

  const restorePosition = useCallback(() => {
    const extent = pendingRangeRef.current && layout.getExtent(pendingRangeRef.current);
    if (!extent) return;
    pendingRangeRef.current = null;
    scrollRef.current?.scrollTo({ y: extent.top - SCROLL_MARGIN, animated: false });
  }, [layout]);

  useEffect(() => {
    const extent = currentRange && layout.getExtent(currentRange);
    if (!extent || layout.isTouchActive) return;
    const { top, height } = viewportRef.current;
    if (extent.top >= top && extent.bottom <= top + height - 2 * SCROLL_MARGIN) return;
    scrollRef.current?.scrollTo({ y: extent.top - SCROLL_MARGIN, animated: !isMotionReduced });
  }, [currentRange, layout, isMotionReduced]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScrollBeginDrag: () => layout.setTouchActive(true),
    onScrollEndDrag: () => layout.setTouchActive(false),
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      // A trailing event from a view that is no longer laid out has no size.
      if (contentSize.height === 0) return;
      viewportRef.current.top = contentOffset.y;
      const heightBelow = contentSize.height - contentOffset.y - layoutMeasurement.height;
      if (heightBelow <= END_DISTANCE) markRead(chapterId);
      else savePosition(chapterId, layout.getParagraphIndexAt(contentOffset.y + 2 * SCROLL_MARGIN));
    },
  };
  return { layout, scrollRef, scrollProps, restorePosition };
}
