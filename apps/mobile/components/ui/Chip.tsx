import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A pill that shows its `label`. It is filled while `aria-checked`. */
export function Chip(props: Omit<TouchableProps, 'style' | 'children'>): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = props['aria-checked'] ? TONES.solid : TONES.primary;
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.5} isCentered>
          {props.label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md, borderRadius: RADIUS.full },
});
