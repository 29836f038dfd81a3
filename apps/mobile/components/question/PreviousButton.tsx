import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface PreviousButtonProps {
  isDisabled: boolean;
  onPress(): void;
}

export function PreviousButton({ isDisabled, onPress }: PreviousButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <IconButton
      icon={ChevronLeftIcon}
      label="Previous question"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primarySurface }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 52, height: 52, borderRadius: RADIUS.md },
});
