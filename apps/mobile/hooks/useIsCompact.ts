import { useWindowMetrics } from './useWindowMetrics';

const MIN_ROW_LAYOUT_WIDTH = 280;

/** True when enlarged text leaves too little width for side-by-side layouts. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowMetrics();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
