import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import FlagIcon from 'react-native-heroicons/solid/FlagIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_AREA_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { isAnswered, type Answer } from '@/domain/attempt';

interface QuestionGridProps {
  answers: readonly Answer[];
  currentIndex: number;
  onSelect(questionIndex: number): void;
}

export function QuestionGrid({ answers, currentIndex, onSelect }: QuestionGridProps): ReactElement {
  const { colors } = useTheme();
  const gridWidth = useWindowDimensions().width - 2 * SPACING.gutter;
  const cellWidth = Math.floor(gridWidth / Math.floor(gridWidth / MIN_TOUCH_SIZE));
  return (
    <View style={styles.grid}>
      {answers.map((answer, index) => {
        const isDone = isAnswered(answer);
        const answerText = isDone ? 'answered' : 'not answered';
        const cellStyle = [
          styles.cell,
          { borderColor: isDone ? colors.primarySurface : colors.border },
          isDone && { backgroundColor: colors.primarySurface },
          index === currentIndex && { borderColor: colors.primary, borderWidth: 2 },
        ];
        return (
          <Touchable
            key={answer.questionId}
            label={`Question ${index + 1}, ${answerText}${answer.flagged ? ', flagged' : ''}`}
            accessibilityState={{ selected: index === currentIndex }}
            onPress={() => onSelect(index)}
            style={[styles.target, { width: cellWidth }]}
          >
            <View style={cellStyle}>
              <Text
                variant={isDone ? 'bodyStrong' : 'body'}
                color={isDone ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
              >
                {index + 1}
              </Text>
              {answer.flagged && (
                <View style={styles.flag}>
                  <Icon icon={FlagIcon} size={12} color="warningFill" />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { height: 50, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
  flag: { position: 'absolute', top: 2, right: 2 },
});
