import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FIXED_AREA_FONT_SCALE, RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getDayOfMonth, getMonthWeeks } from '@/domain/calendar';
import type { LocalDate } from '@/domain/time';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface MonthGridProps {
  /** Any date in the month to show. */
  month: Date;
  today: LocalDate;
  activeDates: readonly LocalDate[];
}

export function MonthGrid({ month, today, activeDates }: MonthGridProps): ReactElement {
  const { colors } = useTheme();
  const weeks = getMonthWeeks(month);
  const activeDays = weeks
    .flat()
    .flatMap((date) => (date && activeDates.includes(date) ? [getDayOfMonth(date)] : []));

  function renderDay(date: LocalDate): ReactElement {
    const isActive = activeDays.includes(getDayOfMonth(date));
    const inactiveColor: ColorName = date > today ? 'textSecondary' : 'text';
    return (
      <View
        style={[
          styles.day,
          isActive && { backgroundColor: colors.accent },
          date === today && { borderWidth: 2, borderColor: colors.primary },
        ]}
      >
        <Text
          variant={isActive ? 'captionStrong' : 'caption'}
          color={isActive ? 'onAccent' : inactiveColor}
          maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    );
  }

  return (
    <Column
      accessible
      role="img"
      aria-label={`Days studied: ${activeDays.join(', ') || 'none'}`}
      gap="xs"
    >
      <Row gap="none">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} style={styles.cell}>
            <Text
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
            >
              {initial}
            </Text>
          </View>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
