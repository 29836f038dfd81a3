import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import { ReadinessRing } from '@/components/ReadinessRing';
import { TestDateSheet } from '@/components/TestDateSheet';
import { HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { formatCount, formatShortDate } from '@/domain/format';
import { countDaysBetween, parseLocalDate, type LocalDate } from '@/domain/time';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useReadiness } from '@/hooks/useReadiness';
import { useStoreState } from '@/hooks/useStoreState';
import { useToday } from '@/hooks/useToday';
import { DueMockRow } from './DueMockRow';
import { PlanButton } from './PlanButton';
import { ReadinessSummary } from './ReadinessSummary';
import { useIsNarrowHero } from './useIsNarrowHero';

function getCountdownText(
  testDate: LocalDate | null,
  today: LocalDate,
): { dateText: string; title: string } {
  if (!testDate) return { dateText: 'Set your test date', title: 'Let’s get ready' };
  const remainingDays = countDaysBetween(today, testDate);
  if (remainingDays < 0) return { dateText: 'Set a new test date', title: 'Test day is over' };
  if (remainingDays === 0) return { dateText: 'Your test is today', title: 'Good luck!' };
  return {
    dateText: `Your test is on ${formatShortDate(parseLocalDate(testDate))}`,
    title: `${formatCount(remainingDays, 'day')} to go`,
  };
}

function CountdownHeading(): ReactElement {
  const testDate = useStoreState('settings', (state) => state.settings.testDate);
  const { dateText, title } = getCountdownText(testDate, useToday());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column gap="xs">
      <Touchable label={dateText} onPress={() => setIsPickerOpen(true)} style={styles.date}>
        <Text variant="captionStrong" color="accent">
          {dateText}
        </Text>
        <Icon icon={PencilSquareIcon} size={16} color="accent" />
      </Touchable>
      <Text role="heading" variant="title" color="onHero">
        {title}
      </Text>
      {isPickerOpen && <TestDateSheet onClose={() => setIsPickerOpen(false)} />}
    </Column>
  );
}

export function CountdownCard(): ReactElement {
  const readiness = useReadiness();
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrowHero();
  return (
    <HeroCard>
      <Column gap="xs">
        {isNarrow && <CountdownHeading />}
        <Row gap="sm">
          <Column gap="xs" isFlexible>
            {!isNarrow && <CountdownHeading />}
            <ReadinessSummary readiness={readiness} />
          </Column>
          {!isCompact && <ReadinessRing estimate={readiness.estimate} />}
        </Row>
      </Column>
      <Column gap="sm">
        <PlanButton />
        {readiness.estimate && <DueMockRow />}
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  date: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
});
