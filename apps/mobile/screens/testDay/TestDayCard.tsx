import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { TestDaySection } from './testDaySections';

export function TestDayCard({ title, icon, points }: TestDaySection): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const parts = points.map((point) => ({
    text: `${point.title}. ${point.text}`,
    languageCode: ENGLISH_LANGUAGE_CODE,
  }));
  return (
    <Card>
      <Row>
        {!isCompact && <IconTile icon={icon} />}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <ReadAloudButton label={`Read aloud: ${title}`} parts={parts} />
      </Row>
      {points.map((point) => (
        <Column key={point.title} gap="xs" style={[styles.point, { borderColor: colors.border }]}>
          <Text role="heading" variant="bodyStrong">
            {point.title}
          </Text>
          <Text color="textSecondary">{point.text}</Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  point: { borderTopWidth: 1, paddingTop: SPACING.md },
});
