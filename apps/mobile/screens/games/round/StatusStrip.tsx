import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GAME_COLORS } from '@/constants/gameColors';
import { FIXED_AREA_FONT_SCALE, SPACING } from '@/constants/theme';
import type { GameId } from '@/domain/gameRun';

interface StatusStripProps {
  gameId: GameId;
  text: string;
  /** Shown on the right. */
  children: ReactNode;
}

/** The band under the header, in the game's colour. */
export function StatusStrip({ gameId, text, children }: StatusStripProps): ReactElement {
  return (
    <Row style={[styles.strip, { backgroundColor: GAME_COLORS[gameId] }]}>
      <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 40,
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
  },
});
