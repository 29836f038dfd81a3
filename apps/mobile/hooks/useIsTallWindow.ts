import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_TALL_HEIGHT = 720;

/** False when a small phone or enlarged text leaves no height for decoration. */
export function useIsTallWindow(): boolean {
  const { height } = useWindowDimensions();
  return height / useFontScale() >= MIN_TALL_HEIGHT;
}
