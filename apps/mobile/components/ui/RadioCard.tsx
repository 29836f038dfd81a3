import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { TouchableCard } from './Card';

interface RadioCardProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
  children: ReactNode;
}

export function RadioCard({ label, isSelected, onSelect, children }: RadioCardProps): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primarySurface, borderColor: colors.primary };
  const markerStyle = isSelected
    ? { borderWidth: 7, borderColor: colors.primary, backgroundColor: colors.surface }
    : { borderWidth: 2, borderColor: colors.textSecondary };
  return (
    <TouchableCard
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && selectedStyle]}
    >
      <View style={[styles.marker, markerStyle]} />
      {children}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  marker: { width: 22, height: 22, borderRadius: RADIUS.full },
});
