import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

interface OverlayProps {
  /** Names the dialog for screen readers. */
  label: string;
  onClose(): void;
  style: ViewStyle;
  children: ReactNode;
}

/** A modal layer that closes on a tap outside `children` and on Android's back button. */
export function Overlay({ label, onClose, style, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View collapsable={false} style={[styles.overlay, style]} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
});
