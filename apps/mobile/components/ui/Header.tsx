import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_AREA_FONT_SCALE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** The button on the left. */
  exit?: 'back' | 'close' | 'none';
  /** Shown before `title`, or in its place. */
  children?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, exit = 'back', children, actions }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const barStyle = {
    paddingTop: insets.top,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <Row gap="none" style={styles.row}>
        {exit !== 'none' && (
          <IconButton
            icon={exit === 'back' ? ChevronLeftIcon : XMarkIcon}
            label={exit === 'back' ? 'Back' : 'Close'}
            onPress={navigation.goBack}
            isFilled
          />
        )}
        <Row gap="sm" isFlexible style={styles.content}>
          {children}
          {title && (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
            >
              {title}
            </Text>
          )}
        </Row>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { minHeight: 56, paddingLeft: 14, paddingRight: SPACING.sm },
  content: { paddingHorizontal: 6, paddingVertical: SPACING.xs },
});
