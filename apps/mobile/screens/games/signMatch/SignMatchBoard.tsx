import type { Sign } from '@hardhat-ready/content';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { Artwork } from '@/components/Artwork';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import { getItemAt } from '@/domain/collections';
import { pairSign, SIGN_MATCH_SCORING, type SignMatchRound } from '@/domain/games/signMatch';
import { useTranslate, type TranslateFunction } from '@/hooks/useTranslate';
import { playTapHaptic } from '@/services/feedback';
import { ComboBadge } from '../round/ComboBadge';
import { Feedback, type FeedbackProps } from '../round/Feedback';
import type { BoardProps } from '../round/gameDefinition';
import { StatusStrip } from '../round/StatusStrip';
import { MatchTile } from './MatchTile';

const MIN_SIGN_SIZE = 56;
const SIGN_WINDOW_FRACTION = 0.09;
const ROW_DELAY_MS = 40;

interface Selection {
  sign?: Sign;
  meaning?: Sign;
}

function getFeedback({ lastPair }: SignMatchRound, translate: TranslateFunction): FeedbackProps {
  if (!lastPair) return { tone: 'primary', title: 'Tap a sign, then its meaning' };
  const { id, meaning } = translate(lastPair.sign);
  return id === lastPair.meaningId
    ? { tone: 'success', title: `Matched: ${meaning}` }
    : { tone: 'error', title: 'No, it means:', answer: meaning };
}

export function SignMatchBoard({ round, updateRound }: BoardProps<SignMatchRound>): ReactElement {
  const translate = useTranslate();
  const signSize = Math.max(MIN_SIGN_SIZE, useWindowDimensions().height * SIGN_WINDOW_FRACTION);
  const [selection, setSelection] = useState<Selection>({});
  const { boards, boardIndex, matchedSignIds, lastPair, tally } = round;
  const { signs, meanings } = getItemAt(boards, boardIndex);
  const hasSelection = Boolean(selection.sign ?? selection.meaning);
  const isLastPairWrong = lastPair !== null && lastPair.sign.id !== lastPair.meaningId;
  const wrongPair = isLastPairWrong && !hasSelection ? lastPair : null;

  function selectTile(side: keyof Selection, tile: Sign): void {
    const nextSelection = { ...selection, [side]: selection[side] === tile ? undefined : tile };
    const { sign, meaning } = nextSelection;
    playTapHaptic();
    setSelection(sign && meaning ? {} : nextSelection);
    if (sign && meaning) updateRound((current) => pairSign(current, sign, meaning.id));
  }

  const strip = (
    <StatusStrip gameId="signMatch" text={`Board ${boardIndex + 1} of ${boards.length}`}>
      <ComboBadge tally={tally} scoring={SIGN_MATCH_SCORING} />
    </StatusStrip>
  );
  return (
    <Screen
      header={strip}
      footer={<Feedback {...getFeedback(round, translate)} />}
      contentKey={boardIndex}
    >
      {signs.map((sign, rowIndex) => {
        const meaning = getItemAt(meanings, rowIndex);
        const meaningText = translate(meaning).meaning;
        return (
          <Animated.View
            key={sign.id}
            entering={FadeInRight.duration(MOTION_DURATION_MS).delay(rowIndex * ROW_DELAY_MS)}
            style={styles.row}
          >
            <MatchTile
              label={translate(sign).description}
              isSelected={selection.sign === sign}
              isMatched={matchedSignIds.includes(sign.id)}
              mistakeNumber={wrongPair?.sign === sign ? tally.wrongCount : 0}
              onPress={() => selectTile('sign', sign)}
              style={{ width: signSize + SPACING.xxl }}
            >
              <Artwork imageId={sign.id} style={{ width: signSize, height: signSize }} />
            </MatchTile>
            <MatchTile
              label={meaningText}
              isSelected={selection.meaning === meaning}
              isMatched={matchedSignIds.includes(meaning.id)}
              mistakeNumber={wrongPair?.meaningId === meaning.id ? tally.wrongCount : 0}
              onPress={() => selectTile('meaning', meaning)}
              style={styles.meaning}
            >
              <Text variant="bodyStrong" maxFontSizeMultiplier={1.5} isCentered>
                {meaningText}
              </Text>
            </MatchTile>
          </Animated.View>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.lg, marginVertical: -2 },
  meaning: { flex: 1 },
});
