import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PauseCircleIcon from 'react-native-heroicons/solid/PauseCircleIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { formatCount } from '@/domain/format';
import type { GameId } from '@/domain/gameRun';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { GameBanner } from '../GameBanner';
import { GAME_INFO } from '../gameInfo';
import { StepList } from './StepList';

interface PauseViewProps {
  gameId: GameId;
  score: number;
  onResume(): void;
  onRestart(): void;
}

/** Replaces the board, so that a pause gives no reading time. */
export function PauseView({ gameId, score, onResume, onRestart }: PauseViewProps): ReactElement {
  const navigation = useNavigation();
  useAnnouncement('Paused');
  const footer = (
    <>
      <Row gap="sm">
        <Button title="Leave" variant="danger" onPress={navigation.goBack} style={styles.button} />
        <Button title="Restart" variant="secondary" onPress={onRestart} style={styles.button} />
      </Row>
      <Button title="Resume" icon={PlayIcon} onPress={onResume} />
    </>
  );
  return (
    <Screen header={<Header title={GAME_INFO[gameId].title} exit="none" />} footer={footer}>
      <GameBanner gameId={gameId} style={styles.banner}>
        <Icon icon={PauseCircleIcon} size={56} color="onHero" />
        <Text role="heading" variant="title" color="onHero">
          Paused
        </Text>
        <Text color="onHero" isCentered>
          {`${formatCount(score, 'point')} so far. If you leave or restart, this round earns no XP.`}
        </Text>
      </GameBanner>
      <StepList gameId={gameId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, borderRadius: RADIUS.lg },
  button: { flex: 1 },
});
