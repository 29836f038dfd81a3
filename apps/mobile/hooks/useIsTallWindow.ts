import { useWindowDimensions } from 'react-native';
import { useServices } from '@/contexts/AppContext';

const MIN_TALL_HEIGHT = 720;

/** False when a small phone or enlarged text leaves no height for decoration. */
export function useIsTallWindow(): boolean {
  const { height } = useWindowDimensions();
  return height / useServices().getFontScale() >= MIN_TALL_HEIGHT;
}
