import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import { Badge } from '@/components/ui/Badge';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { formatCount, formatNumber } from '@/domain/format';
import { GAME_IDS } from '@/domain/gameRun';
import { MAX_GAME_XP } from '@/domain/xp';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useProgress } from '@/hooks/useProgress';
import { useStreakDays } from '@/hooks/useStreakDays';
import type { ScreenProps } from '@/navigation/routes';
import { GameTile } from './GameTile';

export function GamesScreen({ navigation }: ScreenProps<'Games'>): ReactElement {
  const { totalXp, bestGameScores } = useProgress();
  const streakDays = useStreakDays();
  const isCompact = useIsCompact();
  const xpText = formatNumber(totalXp);
  const totals = (
    <Row
      accessible
      role="group"
      aria-label={`Streak: ${formatCount(streakDays, 'day')}. XP: ${xpText}`}
      gap="sm"
      style={styles.totals}
    >
      <Badge tone="warning" icon={FireIcon} text={formatNumber(streakDays)} />
      <Badge icon={BoltIcon} text={xpText} />
    </Row>
  );
  return (
    <Screen header={<Header title="Games" actions={!isCompact && totals} />}>
      {isCompact && totals}
      <Text variant="caption" color="textSecondary">
        {`Each round earns up to ${MAX_GAME_XP} XP.`}
      </Text>
      <View style={styles.grid}>
        {GAME_IDS.map((gameId) => (
          <GameTile
            key={gameId}
            gameId={gameId}
            bestScore={bestGameScores[gameId]}
            onPress={() => navigation.navigate('Game', { gameId })}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { marginRight: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
