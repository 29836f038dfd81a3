import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/mini/CheckIcon';
import XMarkIcon from 'react-native-heroicons/mini/XMarkIcon';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { GAME_COLORS } from '@/constants/gameColors';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADIUS, TONES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { WordTile } from './WordTile';

const VERDICTS = {
  correct: { tone: TONES.success, icon: CheckIcon, labelSuffix: 'right' },
  wrong: { tone: TONES.error, icon: XMarkIcon, labelSuffix: 'wrong' },
} as const;

interface RuleBlankProps {
  /** Undefined while the blank is empty. */
  text: string | undefined;
  isNext: boolean;
  verdict: keyof typeof VERDICTS | null;
  onClear(): void;
}

export function RuleBlank({ text, isNext, verdict, onClear }: RuleBlankProps): ReactElement {
  const { colors } = useTheme();
  if (text === undefined) {
    const borderColor = isNext ? colors.primary : colors.textSecondary;
    const backgroundColor = isNext ? colors.primarySurface : colors.background;
    return <View style={[styles.empty, { borderColor, backgroundColor }]} />;
  }
  const appearance = verdict ? VERDICTS[verdict] : undefined;
  const tone = appearance?.tone;
  return (
    <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={styles.filled}>
      <WordTile
        text={text}
        label={appearance ? `${text}, ${appearance.labelSuffix}` : `Take out ${text}`}
        color={tone?.foreground ?? 'onHero'}
        icon={appearance?.icon}
        isDisabled={verdict !== null}
        onPress={onClear}
        style={{
          backgroundColor: tone ? colors[tone.background] : GAME_COLORS.ruleFillIn,
          borderColor: tone ? colors[tone.foreground] : GAME_COLORS.ruleFillIn,
        }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  empty: {
    width: 96,
    height: MIN_TOUCH_SIZE,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.md,
  },
  filled: { flexShrink: 1 },
});
