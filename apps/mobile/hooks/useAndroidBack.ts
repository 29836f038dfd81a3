import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, isEnabled, onBack]);
}
