import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
});
