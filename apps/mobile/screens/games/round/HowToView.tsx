import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import TrophyIcon from 'react-native-heroicons/solid/TrophyIcon';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/format';
import type { GameId } from '@/domain/gameRun';
import type { RoundOptions } from '@/domain/games/round';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useProgress } from '@/hooks/useProgress';
import { GameBanner } from '../GameBanner';
import { GAME_INFO } from '../gameInfo';
import { GamePreview } from './GamePreview';
import { StepList } from './StepList';

interface HowToViewProps {
  gameId: GameId;
  options: RoundOptions;
  onChangeOptions(options: RoundOptions): void;
  onStart(): void;
}

export function HowToView({
  gameId,
  options,
  onChangeOptions,
  onStart,
}: HowToViewProps): ReactElement {
  const { title, tagline, option } = GAME_INFO[gameId];
  const isTallWindow = useIsTallWindow();
  const bestScore = useProgress().bestGameScores[gameId];
  return (
    <Screen
      header={<Header title={title} />}
      footer={<Button title="Start" icon={PlayIcon} onPress={onStart} />}
    >
      <GameBanner gameId={gameId} style={styles.banner}>
        {isTallWindow && <GamePreview gameId={gameId} />}
        <Text variant={isTallWindow ? 'question' : 'bodyStrong'} color="onHero" isCentered>
          {tagline}
        </Text>
        {bestScore !== undefined && (
          <Badge tone="accent" icon={TrophyIcon} text={`Best ${formatNumber(bestScore)}`} />
        )}
      </GameBanner>
      {option && (
        <Card style={styles.option}>
          <SwitchRow
            title={option.title}
            subtitle={option.subtitle}
            isOn={options[option.name]}
            onChange={(isOn) => onChangeOptions({ ...options, [option.name]: isOn })}
          />
        </Card>
      )}
      <StepList gameId={gameId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.lg },
  option: { paddingVertical: SPACING.sm },
});
