import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { getItemAt } from '@/domain/collections';
import {
  checkRule,
  FILL_IN_SCORING,
  fillRuleText,
  findNextBlank,
  getTileTexts,
  setBlank,
  showNextRule,
  type FillInRound,
} from '@/domain/games/ruleFillIn';
import { useTranslate } from '@/hooks/useTranslate';
import { playTapHaptic } from '@/services/feedback';
import { ComboBadge } from '../round/ComboBadge';
import { Feedback } from '../round/Feedback';
import type { BoardProps } from '../round/gameDefinition';
import { Shake } from '../round/Shake';
import { StatusStrip } from '../round/StatusStrip';
import { RuleSentence } from './RuleSentence';
import { WordTile } from './WordTile';

export function FillInBoard({ round, updateRound }: BoardProps<FillInRound>): ReactElement {
  const translate = useTranslate();
  const { puzzles, puzzleIndex, blankTiles, isRevealed, missedRules, tally } = round;
  const puzzle = getItemAt(puzzles, puzzleIndex);
  const rule = translate(puzzle.rule);
  const tileTexts = getTileTexts(rule);
  const nextBlankIndex = findNextBlank(round, rule.text);
  const isMissed = missedRules.includes(puzzle.rule);

  function changeBlank(blankIndex: number, tile: number | null): void {
    playTapHaptic();
    updateRound((current) => setBlank(current, blankIndex, tile));
  }

  const strip = (
    <StatusStrip gameId="ruleFillIn" text={`Rule ${puzzleIndex + 1} of ${puzzles.length}`}>
      <ComboBadge tally={tally} scoring={FILL_IN_SCORING} />
    </StatusStrip>
  );
  const footer = isRevealed ? (
    <>
      <Feedback
        tone={isMissed ? 'error' : 'success'}
        title={isMissed ? 'Not quite. The rule is:' : 'That’s the rule'}
        text={isMissed ? fillRuleText(rule, rule.answers) : undefined}
        ruleCitation={rule.ruleCitation}
      />
      <Button
        title={puzzleIndex === puzzles.length - 1 ? 'See results' : 'Next rule'}
        onPress={() => updateRound(showNextRule)}
      />
    </>
  ) : (
    <Button
      title="Check"
      isDisabled={nextBlankIndex !== undefined}
      onPress={() => updateRound(checkRule)}
    />
  );
  return (
    <Screen header={strip} footer={footer} contentKey={rule.id}>
      <Shake trigger={isMissed ? tally.wrongCount : 0} style={styles.sentence}>
        <RuleSentence
          rule={rule}
          round={round}
          onClearBlank={(index) => changeBlank(index, null)}
        />
      </Shake>
      {!isRevealed && (
        <Row gap="sm" style={styles.bank}>
          {puzzle.tileOrder.map((tile) => (
            <WordTile
              key={tile}
              text={getItemAt(tileTexts, tile)}
              isDisabled={blankTiles.includes(tile) || nextBlankIndex === undefined}
              onPress={() => nextBlankIndex !== undefined && changeBlank(nextBlankIndex, tile)}
              style={blankTiles.includes(tile) && styles.usedTile}
            />
          ))}
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sentence: { flexGrow: 1 },
  bank: { flexWrap: 'wrap', justifyContent: 'center' },
  usedTile: { opacity: 0.25 },
});
