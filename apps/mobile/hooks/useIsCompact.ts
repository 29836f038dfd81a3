import { useWindowDimensions } from 'react-native';
import { useServices } from '@/contexts/AppContext';

const MIN_ROW_LAYOUT_WIDTH = 280;

/** True when enlarged text leaves too little width for side-by-side layouts. */
export function useIsCompact(): boolean {
  const { width } = useWindowDimensions();
  return width / useServices().getFontScale() < MIN_ROW_LAYOUT_WIDTH;
}
