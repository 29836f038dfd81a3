import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_ROW_LAYOUT_WIDTH = 280;

/** True when enlarged text leaves too little width for side-by-side layouts. */
export function useIsCompact(): boolean {
  const { width } = useWindowDimensions();
  return width / useFontScale() < MIN_ROW_LAYOUT_WIDTH;
}
