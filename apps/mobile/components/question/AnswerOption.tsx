import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/mini/CheckIcon';
import XMarkIcon from 'react-native-heroicons/mini/XMarkIcon';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type OptionState = 'idle' | 'selected' | 'correct' | 'wrong';

const APPEARANCES = {
  idle: { tone: null, icon: null, labelSuffix: '' },
  selected: { tone: TONES.primary, icon: null, labelSuffix: '' },
  correct: { tone: TONES.success, icon: CheckIcon, labelSuffix: ', right answer' },
  wrong: { tone: TONES.error, icon: XMarkIcon, labelSuffix: ', wrong answer' },
} as const;

interface AnswerOptionProps {
  letter: string;
  text: string;
  /** The language of `text`, which selects VoiceOver's voice. */
  languageCode?: string;
  state: OptionState;
  isChosen: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function AnswerOption({
  letter,
  text,
  languageCode,
  state,
  isChosen,
  isDisabled,
  onPress,
}: AnswerOptionProps): ReactElement {
  const { colors } = useTheme();
  const { tone, icon, labelSuffix } = APPEARANCES[state];
  const toneStyle = tone && {
    backgroundColor: colors[tone.background],
    borderColor: colors[tone.foreground],
  };
  return (
    <TouchableCard
      role="radio"
      label={text + labelSuffix}
      accessibilityLanguage={languageCode}
      aria-checked={isChosen}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, toneStyle]}
    >
      <View style={[styles.marker, { backgroundColor: colors[tone?.foreground ?? 'background'] }]}>
        {icon ? (
          <Icon icon={icon} size={20} color="onPrimary" />
        ) : (
          <Text
            variant="captionStrong"
            color={tone ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {letter}
          </Text>
        )}
      </View>
      <Text>{text}</Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACING.md },
  marker: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
