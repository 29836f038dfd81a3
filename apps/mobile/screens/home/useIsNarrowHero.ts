import { useWindowDimensions } from 'react-native';
import { useIsCompact } from '@/hooks/useIsCompact';

const MIN_WIDE_HERO_WIDTH = 375;

/** True when the hero card is too narrow for its heading to sit beside the ring. */
export function useIsNarrowHero(): boolean {
  const { width } = useWindowDimensions();
  return useIsCompact() || width < MIN_WIDE_HERO_WIDTH;
}
