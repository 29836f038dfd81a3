import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { GAME_COLORS } from '@/constants/gameColors';
import { SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

const VERDICTS = {
  correct: { tone: TONES.success, icon: CheckCircleIcon, labelSuffix: ', right answer' },
  wrong: { tone: TONES.error, icon: XCircleIcon, labelSuffix: ', wrong answer' },
} as const;

export type AnswerVerdict = keyof typeof VERDICTS | null;

interface AnswerTileProps {
  text: string;
  verdict: AnswerVerdict;
  isDisabled: boolean;
  onPress(): void;
}

/** Two tiles fit in a row, so that four options show on a small phone with no scrolling. */
export function AnswerTile({ text, verdict, isDisabled, onPress }: AnswerTileProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isTallWindow = useIsTallWindow();
  const appearance = verdict && VERDICTS[verdict];
  return (
    <TouchableCard
      label={text + (appearance?.labelSuffix ?? '')}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: isCompact ? '100%' : '40%', minHeight: isTallWindow ? 124 : 72 },
        !isDisabled && { borderColor: GAME_COLORS.quickFire },
        appearance && {
          borderColor: colors[appearance.tone.foreground],
          backgroundColor: colors[appearance.tone.background],
        },
      ]}
    >
      {appearance && <Icon icon={appearance.icon} size={20} color={appearance.tone.foreground} />}
      <Text variant={isTallWindow ? 'bodyStrong' : 'captionStrong'} isCentered>
        {text}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.sm,
    borderWidth: 2,
    borderBottomWidth: 5,
  },
});
