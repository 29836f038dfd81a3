import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '@/constants/theme';
import { useDoubleTapDetector } from '@/contexts/DoubleTapContext';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role and label, dims while pressed and ignores a double tap. */
export function Touchable({ label, onPress, style, ...props }: TouchableProps): ReactElement {
  const isDoubleTap = useDoubleTapDetector();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={(event) => {
        if (!isDoubleTap(event)) onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
