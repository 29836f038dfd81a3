import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  title: string;
}

export interface ChoiceGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A single choice among filters, as a wrapping row of pills. */
export function ChipGroup<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(({ value, title }) => {
        const isSelected = value === selectedValue;
        const { foreground, background } = isSelected ? TONES.solid : TONES.primary;
        return (
          <Touchable
            key={title}
            role="radio"
            label={title}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor: colors[background] }]}>
              <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md, borderRadius: RADIUS.full },
});
