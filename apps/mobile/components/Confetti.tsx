import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const PIECE_COLORS: ColorName[] = ['accent', 'primary', 'success', 'warningFill'];

/** [left, top] as percentages. They keep to the sides, clear of a centred score. */
const PIECE_POSITIONS = [
  [6, 10],
  [17, 22],
  [8, 38],
  [15, 54],
  [23, 6],
  [91, 12],
  [81, 26],
  [92, 42],
  [84, 56],
  [75, 7],
] as const;

/** Covers the top of its parent, behind later siblings. */
export function Confetti(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.area}>
      {PIECE_POSITIONS.map(([left, top], index) => (
        <Animated.View
          key={index}
          entering={ZoomIn.duration(MOTION_DURATION_MS).delay(200 + index * 40)}
          style={[styles.position, { left: `${left}%`, top: `${top}%` }]}
        >
          <View
            style={[
              styles.piece,
              {
                backgroundColor: colors[PIECE_COLORS[index % PIECE_COLORS.length] ?? 'accent'],
                transform: [{ rotate: `${25 + index * 47}deg` }],
              },
            ]}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, height: 260, pointerEvents: 'none' },
  position: { position: 'absolute' },
  piece: { width: 7, height: 14, borderRadius: 2 },
});
