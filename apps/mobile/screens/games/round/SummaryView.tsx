import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';
import TrophyIcon from 'react-native-heroicons/solid/TrophyIcon';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Confetti } from '@/components/Confetti';
import { EnglishToggle } from '@/components/EnglishToggle';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ListScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { StatTiles, type Stat } from '@/components/ui/StatTiles';
import { Text } from '@/components/ui/Text';
import { MOTION_DURATION_MS, RADIUS } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { formatCount, formatNumber } from '@/domain/format';
import { countAnswers, countStars, MAX_STAR_COUNT, type Tally } from '@/domain/games/round';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { GameResult } from '@/stores/gameSessionStore';
import { GameBanner } from '../GameBanner';
import { GAME_INFO } from '../gameInfo';
import type { Miss } from './gameDefinition';
import { MissCard } from './MissCard';

/** Indexed by star count. */
const VERDICTS = ['Keep at it', 'Good start', 'Nice work', 'Top job'];
const STAR_DELAY_MS = 150;
/** A tap meant for an answer button can land on the footer just as the timer ends the round. */
const FOOTER_DELAY_MS = 600;

function StarRow({ starCount }: { starCount: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={`${starCount} of ${MAX_STAR_COUNT} stars`} gap="xs">
      {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
        <Animated.View
          key={index}
          entering={ZoomIn.duration(MOTION_DURATION_MS).delay(index * STAR_DELAY_MS)}
        >
          <Icon icon={StarIcon} size={40} color={index < starCount ? 'accent' : 'heroTrack'} />
        </Animated.View>
      ))}
    </Row>
  );
}

interface SummaryViewProps {
  result: GameResult;
  tally: Tally;
  misses: Miss[];
  onPlayAgain(): void;
}

export function SummaryView({
  result,
  tally,
  misses,
  onPlayAgain,
}: SummaryViewProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { gameId, score, xpEarned, playedAt } = result.gameRun;
  const previousBestScore = result.previousBestScore ?? 0;
  const isNewBest = score > previousBestScore;
  const starCount = countStars(score);
  const scoreLabel = formatCount(score, 'point');
  const bestText = formatNumber(Math.max(score, previousBestScore));
  const stats: Stat[] = [
    { icon: BoltIcon, color: 'primary', value: `+${xpEarned}`, title: 'XP earned' },
    { icon: TrophyIcon, color: 'warningFill', value: bestText, title: 'Your best' },
    { icon: CheckCircleIcon, color: 'success', value: `${tally.correctCount}`, title: 'Right' },
  ];

  useAnnouncement(`Round over. ${scoreLabel}, ${xpEarned} XP.`);

  function runFooterAction(action: () => void): void {
    if (Math.abs(clock.now() - playedAt) >= FOOTER_DELAY_MS) action();
  }

  const overview = (
    <Column>
      <GameBanner gameId={gameId} style={styles.banner}>
        {isNewBest && starCount > 0 && <Confetti />}
        <StarRow starCount={starCount} />
        <Text variant="display" color="onHero" aria-label={scoreLabel} role="heading">
          {formatNumber(score)}
        </Text>
        <Text variant="heading" color="onHero">
          {VERDICTS[starCount]}
        </Text>
        {isNewBest && <Badge tone="accent" icon={TrophyIcon} text="New personal best" />}
      </GameBanner>
      <StatTiles stats={stats} />
      {misses.length > 0 && <SectionTitle>What you missed</SectionTitle>}
    </Column>
  );
  const emptyNotice =
    countAnswers(tally) > 0 ? (
      <Notice tone="success" icon={CheckCircleIcon} text="You missed nothing this round." />
    ) : (
      <Notice text="Time ran out before you answered. You can turn the timer off before you start." />
    );
  const footer = (
    <Row gap="sm">
      <Button
        title="All games"
        variant="secondary"
        onPress={() => runFooterAction(navigation.goBack)}
        style={styles.button}
      />
      <Button
        title="Play again"
        onPress={() => runFooterAction(onPlayAgain)}
        style={styles.button}
      />
    </Row>
  );
  return (
    <ListScreen
      header={<Header title={GAME_INFO[gameId].title} exit="close" actions={<EnglishToggle />} />}
      footer={footer}
      data={misses}
      renderItem={({ item }) => <MissCard miss={item} />}
      ListHeaderComponent={overview}
      ListEmptyComponent={emptyNotice}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.lg },
  button: { flex: 1 },
});
