import { useWindowMetrics } from './useWindowMetrics';

const MIN_TALL_HEIGHT = 720;

/** False when a small phone or enlarged text leaves no height for decoration. */
export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowMetrics();
  return height / fontScale >= MIN_TALL_HEIGHT;
}
