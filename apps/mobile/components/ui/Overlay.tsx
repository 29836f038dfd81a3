import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useDoubleTapDetector } from '@/contexts/DoubleTapContext';
import { useTheme } from '@/contexts/ThemeContext';
import { ToastHost } from './ToastHost';

export interface OverlayProps {
  /** Names the dialog for screen readers. */
  label: string;
  onClose(): void;
  style: ViewStyle;
  /** Shows toasts above the modal. They end when it closes. */
  hasToastHost?: boolean;
  children: ReactNode;
}

/**
 * A modal layer that closes on a tap outside `children` and on Android's back button. Screen readers
 * skip the scrim, so `children` must include a `DismissButton`.
 */
export function Overlay({
  label,
  onClose,
  style,
  hasToastHost,
  children,
}: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const isDoubleTap = useDoubleTapDetector();
  const navigation = useContext(NavigationContext);
  // An expired mock's result can open over any screen, and a Modal would stay above it.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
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
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={(event) => {
            if (!isDoubleTap(event)) onClose();
          }}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </View>
      {hasToastHost && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
});
