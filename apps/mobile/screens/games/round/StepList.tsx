import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GAME_COLORS } from '@/constants/gameColors';
import { FIXED_AREA_FONT_SCALE, RADIUS } from '@/constants/theme';
import type { GameId } from '@/domain/gameRun';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { GAME_INFO } from '../gameInfo';

export function StepList({ gameId }: { gameId: GameId }): ReactElement {
  const textVariant = useIsTallWindow() ? 'body' : 'caption';
  return (
    <Card>
      <Text role="heading" variant="heading">
        How to play
      </Text>
      {GAME_INFO[gameId].steps.map((step, index) => (
        <Row key={step}>
          <View aria-hidden style={[styles.number, { backgroundColor: GAME_COLORS[gameId] }]}>
            <Text
              variant="captionStrong"
              color="onHero"
              maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
            >
              {index + 1}
            </Text>
          </View>
          <Text variant={textVariant}>{step}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
