import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { announceText } from '@/services/feedback';
import { DismissButton } from './DismissButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps extends Pick<OverlayProps, 'onClose' | 'hasToastHost'> {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons, pinned under the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. It is also the app's confirmation dialog.
 * iOS drops a modal presented while another is closing, so change a sheet's props between steps.
 */
export function Sheet({
  title,
  message,
  children,
  footer,
  ...overlayProps
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const previousTitleRef = useRef(title);

  // Opening a modal moves screen-reader focus to its title, but a later step does not.
  useEffect(() => {
    if (title === previousTitleRef.current) return;
    previousTitleRef.current = title;
    announceText(`${title} ${message ?? ''}`);
  }, [title, message]);

  const sheetStyle = { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md };
  return (
    <Overlay
      {...overlayProps}
      label={title}
      style={{ justifyContent: 'flex-end', paddingTop: insets.top + SPACING.xxl }}
    >
      <Animated.View
        entering={SlideInDown.duration(MOTION_DURATION_MS)}
        style={[styles.sheet, sheetStyle]}
      >
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          <Column gap="xs">
            <Row gap="xs">
              <Text role="heading" variant="question" style={styles.title}>
                {title}
              </Text>
              <DismissButton onPress={overlayProps.onClose} />
            </Row>
            {message && (
              <Text color="textSecondary" maxFontSizeMultiplier={1.6}>
                {message}
              </Text>
            )}
          </Column>
          {children}
        </ScrollView>
        {footer && (
          <Column gap="sm" style={[styles.footer, { borderColor: colors.border }]}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20, overflow: 'hidden' },
  content: { gap: SPACING.lg, padding: SPACING.gutter, paddingBottom: SPACING.lg },
  title: { flex: 1 },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md, borderTopWidth: 1 },
});
