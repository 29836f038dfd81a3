import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Chip } from './Chip';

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

/** A single choice among filters, as a wrapping row of pills. `children` follow the choices. */
export function ChipGroup<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
  children,
}: PropsWithChildren<ChoiceGroupProps<Value>>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(({ value, title }) => (
        <Chip
          key={title}
          role="radio"
          label={title}
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
