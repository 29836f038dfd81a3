import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PauseIcon from 'react-native-heroicons/solid/PauseIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { EnglishToggle } from '@/components/EnglishToggle';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FIXED_AREA_FONT_SCALE, MOTION_DURATION_MS } from '@/constants/theme';
import { formatNumber } from '@/domain/format';
import type { GameId } from '@/domain/gameRun';
import { countAnswers, type Tally } from '@/domain/games/round';
import { GAME_INFO } from '../gameInfo';

interface RoundHeaderProps {
  gameId: GameId;
  tally: Tally;
  onPause(): void;
}

export function RoundHeader({ gameId, tally, onPause }: RoundHeaderProps): ReactElement {
  const { score, lastPoints } = tally;
  const actions = (
    <>
      <EnglishToggle />
      <IconButton icon={PauseIcon} label="Pause" isFilled onPress={onPause} />
    </>
  );
  return (
    <Header exit="none" actions={actions}>
      <Row
        accessible
        role="group"
        aria-label={`${GAME_INFO[gameId].title} score: ${score}`}
        gap="sm"
      >
        <Icon icon={StarIcon} size={22} color="warningFill" />
        <Text variant="question" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE} style={styles.score}>
          {formatNumber(score)}
        </Text>
        {lastPoints !== 0 && (
          <Animated.View
            key={countAnswers(tally)}
            entering={FadeInDown.duration(MOTION_DURATION_MS)}
          >
            <Text
              variant="bodyStrong"
              color={lastPoints > 0 ? 'success' : 'error'}
              maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
            >
              {lastPoints > 0 ? `+${lastPoints}` : `−${-lastPoints}`}
            </Text>
          </Animated.View>
        )}
      </Row>
    </Header>
  );
}

const styles = StyleSheet.create({
  score: { fontVariant: ['tabular-nums'] },
});
