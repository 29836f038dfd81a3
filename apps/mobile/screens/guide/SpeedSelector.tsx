import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { SPEECH_RATES } from '@/domain/speech';
import { useStoreState } from '@/hooks/useStoreState';

export function SpeedSelector(): ReactElement {
  const { colors } = useTheme();
  const selectedRate = useStoreState('settings', (state) => state.settings.ttsRate);
  const updateSettings = useStoreState('settings', (state) => state.update);
  return (
    <View role="radiogroup" aria-label="Speed" style={styles.group}>
      {SPEECH_RATES.map((ttsRate) => {
        const isSelected = ttsRate === selectedRate;
        const { foreground, background } = isSelected ? TONES.solid : TONES.primary;
        return (
          <Touchable
            key={ttsRate}
            role="radio"
            label={`${ttsRate}× speed`}
            aria-checked={isSelected}
            onPress={() => updateSettings({ ttsRate })}
            style={[styles.option, { backgroundColor: colors[background] }]}
          >
            <Text variant="smallStrong" color={foreground} maxFontSizeMultiplier={1.2}>
              {`${ttsRate}×`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.xs },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
