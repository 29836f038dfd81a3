import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/format';
import type { GameId } from '@/domain/gameRun';
import { useIsCompact } from '@/hooks/useIsCompact';
import { GameBanner } from './GameBanner';
import { GAME_INFO } from './gameInfo';

interface GameTileProps {
  gameId: GameId;
  bestScore: number | undefined;
  onPress(): void;
}

export function GameTile({ gameId, bestScore, onPress }: GameTileProps): ReactElement {
  const isCompact = useIsCompact();
  const { title, tagline, icon } = GAME_INFO[gameId];
  const bestText = bestScore === undefined ? 'Not played yet' : `Best ${formatNumber(bestScore)}`;
  return (
    <TouchableCard
      label={`${title}, ${tagline}, ${bestText}`}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.fullWidth]}
    >
      <GameBanner gameId={gameId} watermarkSize={116} style={styles.banner}>
        <Icon icon={icon} size={48} color="onHero" />
      </GameBanner>
      <Column gap="xs" style={styles.details}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary" style={styles.tagline}>
          {tagline}
        </Text>
        <Text variant="captionStrong" color="primary">
          {bestText}
        </Text>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  fullWidth: { flexBasis: '100%' },
  banner: { height: 92 },
  details: { flexGrow: 1, padding: SPACING.md },
  tagline: { flexGrow: 1 },
});
