import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import { RADIUS, SPACING, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  tone?: Extract<Tone, 'primary' | 'success' | 'warning' | 'error'>;
  icon?: IconComponent;
  action?: { title: string; onPress(): void };
}

export function Notice({
  text,
  tone = 'primary',
  icon = InformationCircleIcon,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { foreground, background } = TONES[tone];
  // `role="alert"` is not a live region on a phone.
  useAnnouncement(tone === 'error' || tone === 'warning' ? text : null);
  const button = action && (
    <Button {...action} variant={tone === 'error' ? 'danger' : 'link'} size="small" />
  );
  return (
    <Column gap="none" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row gap="sm">
        <Icon icon={icon} size={22} color={foreground} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="caption"
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          {text}
        </Text>
        {!isCompact && button}
      </Row>
      {isCompact && button}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  text: { flex: 1, paddingVertical: SPACING.md },
});
