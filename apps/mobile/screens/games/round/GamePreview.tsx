import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '@/components/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { ARTWORK_COLORS } from '@/constants/gameColors';
import { RADIUS, SPACING } from '@/constants/theme';
import type { GameId } from '@/domain/gameRun';
import { GAME_INFO } from '../gameInfo';

const FAN_ANGLE_DEGREES = 9;

/** A fan of three pieces of the game's artwork, or its icon if it has none. */
export function GamePreview({ gameId }: { gameId: GameId }): ReactElement {
  const { icon, previewImageIds } = GAME_INFO[gameId];
  if (!previewImageIds) return <Icon icon={icon} size={88} color="onHero" />;
  return (
    <Row gap="xs" style={styles.fan}>
      {previewImageIds.map((imageId, index) => (
        <Artwork
          key={imageId}
          imageId={imageId}
          style={[
            styles.card,
            index === 1 && styles.middleCard,
            { transform: [{ rotate: `${(index - 1) * FAN_ANGLE_DEGREES}deg` }] },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fan: { marginBottom: SPACING.sm },
  card: {
    width: 84,
    height: 96,
    padding: 6,
    borderRadius: RADIUS.md,
    backgroundColor: ARTWORK_COLORS.backdrop,
  },
  middleCard: { marginBottom: SPACING.lg },
});
