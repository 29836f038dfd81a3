import { useWindowDimensions } from 'react-native';
import { useServices } from '@/contexts/AppContext';

export function useWindowMetrics(): { width: number; height: number; fontScale: number } {
  'use no memo'; // `getFontScale` is not pure: its result changes with the window's dimensions.
  const { width, height } = useWindowDimensions();
  return { width, height, fontScale: useServices().getFontScale() };
}
