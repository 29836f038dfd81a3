import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ArrowLeftIcon from 'react-native-heroicons/mini/ArrowLeftIcon';
import ArrowRightIcon from 'react-native-heroicons/mini/ArrowRightIcon';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { GAME_COLORS } from '@/constants/gameColors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getItemAt } from '@/domain/collections';
import {
  answerStatement,
  showNextStatement,
  SPRINT_DURATION_MS,
  SPRINT_SCORING,
  type SprintRound,
} from '@/domain/games/trueFalseSprint';
import { useTranslate } from '@/hooks/useTranslate';
import { ComboBadge } from '../round/ComboBadge';
import { Feedback } from '../round/Feedback';
import type { BoardProps } from '../round/gameDefinition';
import { Shake } from '../round/Shake';
import { StatusStrip } from '../round/StatusStrip';
import { TimerBar } from '../round/TimerBar';
import { usePromptAnnouncement } from '../round/usePromptAnnouncement';
import { StatementCard } from './StatementCard';

export function SprintBoard({ round, updateRound }: BoardProps<SprintRound>): ReactElement {
  const { colors } = useTheme();
  const translate = useTranslate();
  const { statements, statementIndex, remainingMs, isRevealed, tally } = round;
  const { id, topicId, statement, isTrue, reason } = translate(
    getItemAt(statements, statementIndex),
  );
  const submitAnswer = useCallback(
    (answer: boolean) => updateRound((current) => answerStatement(current, answer)),
    [updateRound],
  );
  usePromptAnnouncement(isRevealed ? null : statement, tally);

  const totalText = remainingMs === null ? ` of ${statements.length}` : '';
  const strip = (
    <StatusStrip gameId="trueFalseSprint" text={`Statement ${statementIndex + 1}${totalText}`}>
      <ComboBadge tally={tally} scoring={SPRINT_SCORING} />
    </StatusStrip>
  );
  const footer = isRevealed ? (
    <>
      <Feedback tone="error" title={`No, that one is ${isTrue ? 'true' : 'false'}`} text={reason} />
      <Button title="Got it" onPress={() => updateRound(showNextStatement)} />
    </>
  ) : (
    <Row>
      <Button
        title="False"
        icon={ArrowLeftIcon}
        variant="danger"
        onPress={() => submitAnswer(false)}
        style={styles.answer}
      />
      <Button
        title="True"
        icon={ArrowRightIcon}
        variant="success"
        onPress={() => submitAnswer(true)}
        style={[styles.answer, styles.reversed]}
      />
    </Row>
  );
  return (
    <Screen header={strip} footer={footer}>
      {remainingMs !== null && (
        <TimerBar
          remainingMs={remainingMs}
          durationMs={SPRINT_DURATION_MS}
          color={colors.success}
        />
      )}
      {/* On a pause, the card's exit animation would give away its answer. */}
      <LayoutAnimationConfig skipExiting>
        <Shake trigger={isRevealed ? tally.wrongCount : 0} style={styles.deck}>
          <View style={[styles.cardBack, styles.tiltedLeft]} />
          <View style={[styles.cardBack, styles.tiltedRight]} />
          <StatementCard
            key={id}
            isTrue={isTrue}
            text={statement}
            topicId={topicId}
            isMissed={isRevealed}
            onAnswer={submitAnswer}
          />
        </Shake>
      </LayoutAnimationConfig>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1, margin: SPACING.xs },
  cardBack: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.lg,
    backgroundColor: GAME_COLORS.trueFalseSprint,
  },
  tiltedLeft: { opacity: 0.35, transform: [{ rotate: '-2.5deg' }] },
  tiltedRight: { transform: [{ rotate: '1.8deg' }] },
  answer: { flex: 1, minHeight: 64 },
  reversed: { flexDirection: 'row-reverse' },
});
