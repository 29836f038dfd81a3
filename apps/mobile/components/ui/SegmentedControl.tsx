import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { ChoiceGroupProps } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice among two to four short values, at equal widths. */
export function SegmentedControl<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.primarySurface }]}
    >
      {choices.map(({ value, title }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={title}
            role="radio"
            label={title}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'primary'}
              maxFontSizeMultiplier={1.25}
              isCentered
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADIUS.md },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
