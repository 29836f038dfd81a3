import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FIXED_AREA_FONT_SCALE, SPACING } from '@/constants/theme';
import { parseLocalDate, toLocalDate } from '@/domain/time';
import { useProgress } from '@/hooks/useProgress';
import { useStreakDays } from '@/hooks/useStreakDays';
import { useToday } from '@/hooks/useToday';
import { announceText } from '@/services/feedback';
import { MonthGrid } from './MonthGrid';

const MONTH_FORMAT = 'MMMM yyyy';

export function StreakCalendarCard(): ReactElement {
  const today = useToday();
  const { recentActiveDates } = useProgress();
  const [monthOffset, setMonthOffset] = useState(0);
  const streakDays = useStreakDays();
  const month = addMonths(startOfMonth(parseLocalDate(today)), monthOffset);
  const firstDate = toLocalDate(month);
  const hasEarlierActivity = recentActiveDates.some((date) => date < firstDate);

  function moveMonth(monthCount: number): void {
    setMonthOffset(monthOffset + monthCount);
    announceText(format(addMonths(month, monthCount), MONTH_FORMAT));
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.heading}>
        <Text role="heading" variant="bodyStrong">
          Study days
        </Text>
        <Badge
          text={streakDays > 0 ? `${streakDays}-day streak` : 'No streak'}
          tone={streakDays > 0 ? 'warning' : 'neutral'}
          icon={FireIcon}
        />
      </Row>
      <Row gap="none">
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous month"
          isFilled
          disabled={!hasEarlierActivity}
          onPress={() => moveMonth(-1)}
        />
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
          isCentered
          style={styles.month}
        >
          {format(month, MONTH_FORMAT)}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label="Next month"
          isFilled
          disabled={monthOffset === 0}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <MonthGrid month={month} today={today} activeDates={recentActiveDates} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  month: { flex: 1 },
});
