import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import { SPACING } from '@/constants/theme';
import { IconButton } from './IconButton';

/** Closes an overlay. Its target extends into the padding at the end of a title's row. */
export function DismissButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <IconButton icon={XMarkIcon} label="Dismiss" isFilled onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -10, marginRight: -SPACING.sm },
});
