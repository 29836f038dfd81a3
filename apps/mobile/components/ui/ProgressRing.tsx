import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ProgressRingProps {
  /** Read by screen readers in place of `children`. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color: ColorName;
  trackColor?: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  label,
  fraction,
  size,
  color,
  trackColor = 'border',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = size / 12;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors[trackColor]} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
