import { useWindowDimensions } from 'react-native';
import { useServices } from '@/contexts/AppContext';

export function useFontScale(): number {
  'use no memo'; // `getFontScale` is not pure: its result changes with the window's dimensions.
  useWindowDimensions();
  return useServices().getFontScale();
}
