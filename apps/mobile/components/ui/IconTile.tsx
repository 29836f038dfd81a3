import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
