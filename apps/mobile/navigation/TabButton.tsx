import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { PRESSED_OPACITY } from '@/constants/theme';
import { useDoubleTapDetector } from '@/contexts/DoubleTapContext';

/** Ignores a double tap, because a result's Done button closes to reveal a tab in its place. */
export function TabButton({ onPress, ...props }: BottomTabBarButtonProps): ReactElement {
  const isDoubleTap = useDoubleTapDetector();
  return (
    <PlatformPressable
      {...props}
      pressOpacity={PRESSED_OPACITY}
      onPress={(event) => {
        if (!isDoubleTap(event as GestureResponderEvent)) onPress?.(event);
      }}
    />
  );
}
