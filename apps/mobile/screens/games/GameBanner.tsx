import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { GAME_COLORS } from '@/constants/gameColors';
import { SPACING } from '@/constants/theme';
import type { GameId } from '@/domain/gameRun';
import { GAME_INFO } from './gameInfo';

interface GameBannerProps extends ViewProps {
  gameId: GameId;
  watermarkSize?: number;
}

/** A panel in the game's colour, with its icon as a watermark. Its text uses `onHero`. */
export function GameBanner({
  gameId,
  watermarkSize = 190,
  style,
  children,
  ...props
}: GameBannerProps): ReactElement {
  const offset = -watermarkSize / 5;
  return (
    <View {...props} style={[styles.banner, { backgroundColor: GAME_COLORS[gameId] }, style]}>
      <View style={[styles.watermark, { right: offset, bottom: offset }]}>
        <Icon icon={GAME_INFO[gameId].icon} size={watermarkSize} color="onHero" />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.gutter,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', opacity: 0.12 },
});
