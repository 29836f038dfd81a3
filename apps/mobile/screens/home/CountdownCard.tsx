import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import { TestDateSheet } from '@/components/TestDateSheet';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { formatCount, formatShortDate } from '@/domain/format';
import { MOCK_PASS_MARK } from '@/domain/mockExam';
import { countDaysBetween, parseLocalDate, type LocalDate } from '@/domain/time';
import { useStoreState } from '@/hooks/useStoreState';
import { useToday } from '@/hooks/useToday';

function getCountdownText(
  testDate: LocalDate | null,
  today: LocalDate,
): { dateText: string; title: string } {
  if (!testDate) return { dateText: 'Set your test date', title: 'Let’s get ready' };
  const remainingDays = countDaysBetween(today, testDate);
  if (remainingDays < 0) return { dateText: 'Set a new test date', title: 'Test day has passed' };
  if (remainingDays === 0) return { dateText: 'Your test is today', title: 'Good luck!' };
  return {
    dateText: `Your test is on ${formatShortDate(parseLocalDate(testDate))}`,
    title: `${formatCount(remainingDays, 'day')} to go`,
  };
}

export function CountdownCard(): ReactElement {
  const navigation = useNavigation();
  const testDate = useStoreState('settings', (state) => state.settings.testDate);
  const { dateText, title } = getCountdownText(testDate, useToday());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <HeroCard>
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
        <Text variant="caption" color="onHeroSecondary">
          {`You need ${MOCK_PASS_MARK} out of 50 to pass.`}
        </Text>
      </Column>
      <Button
        title="Start practising"
        variant="accent"
        icon={PlayIcon}
        onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
      />
      {isPickerOpen && <TestDateSheet onClose={() => setIsPickerOpen(false)} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  date: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
  },
});
