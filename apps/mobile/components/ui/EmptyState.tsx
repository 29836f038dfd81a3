import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Extract<Tone, 'primary' | 'success' | 'warning' | 'error'>;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills the space where content is missing: empty, offline, failed or done. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const isTallWindow = useIsTallWindow();
  const backgroundColor = colors[TONES[tone].background];
  return (
    <Column style={styles.container}>
      <View style={[styles.picture, { backgroundColor }]}>
        <View style={[styles.dot, styles.largeDot, { backgroundColor: colors.accent }]} />
        <View style={[styles.dot, styles.smallDot, { backgroundColor: colors.primary }]} />
        <IconTile icon={icon} tone={tone} size={isTallWindow ? 88 : 48} />
      </View>
      <Text role="heading" variant="question" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  picture: { padding: SPACING.lg, borderRadius: RADIUS.full, marginBottom: SPACING.sm },
  dot: { position: 'absolute', borderRadius: RADIUS.full },
  largeDot: { width: 20, height: 20, top: 2, right: 2 },
  smallDot: { width: 10, height: 10, bottom: 12, left: -4 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
