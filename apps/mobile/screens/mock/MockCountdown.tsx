import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FIXED_AREA_FONT_SCALE } from '@/constants/theme';
import { formatDuration } from '@/domain/format';
import { getRemainingSeconds } from '@/domain/mockExam';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLastPresentValue } from '@/hooks/useLastPresentValue';
import { useStoreState } from '@/hooks/useStoreState';

const WARNING_SECONDS = 5 * 60;

/** The only component that re-renders on a timer tick. */
export function MockCountdown(): ReactElement {
  const currentSeconds = useStoreState('mock', ({ session }) =>
    session ? getRemainingSeconds(session.timer) : null,
  );
  const remainingSeconds = useLastPresentValue(currentSeconds) ?? 0;
  const isTimeLow = remainingSeconds <= WARNING_SECONDS;
  const color = isTimeLow ? 'error' : 'text';
  const timeText = formatDuration(remainingSeconds);

  useAnnouncement(isTimeLow ? 'Under 5 minutes left' : null);

  return (
    <Row
      accessible
      role="timer"
      aria-label={`${timeText} left`}
      gap="xs"
      isFlexible
      style={styles.row}
    >
      <Icon icon={ClockIcon} size={20} color={color} />
      <Text variant="timer" color={color} maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
        {timeText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
