import type { FillInRule } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import {
  fillRuleText,
  findNextBlank,
  getTileTexts,
  splitRuleText,
  type FillInRound,
  type RuleToken,
} from '@/domain/games/ruleFillIn';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { TopicEmblem } from '../round/TopicEmblem';
import { RuleBlank } from './RuleBlank';

interface RuleSentenceProps {
  /** In the language to display. */
  rule: FillInRule;
  round: FillInRound;
  onClearBlank(blankIndex: number): void;
}

/** Words are separate views, so screen readers get the whole sentence from the heading. */
export function RuleSentence({ rule, round, onClearBlank }: RuleSentenceProps): ReactElement {
  const wordVariant = useIsTallWindow() ? 'question' : 'heading';
  const isCompact = useIsCompact();
  const tileTexts = getTileTexts(rule);
  const blankTexts = round.blankTiles.map((tile) => (tile === null ? undefined : tileTexts[tile]));
  const spokenSentence = fillRuleText(
    rule,
    blankTexts.map((text) => text ?? 'blank'),
  );
  const nextBlankIndex = findNextBlank(round, rule.text);
  useAnnouncement(round.isRevealed ? null : spokenSentence);

  function renderToken(token: RuleToken, tokenIndex: number): ReactElement {
    if ('word' in token) {
      return (
        <Text key={tokenIndex} aria-hidden variant={wordVariant}>
          {token.word}
        </Text>
      );
    }
    const { blankIndex } = token;
    const verdict = round.blankTiles[blankIndex] === blankIndex ? 'correct' : 'wrong';
    return (
      <RuleBlank
        key={tokenIndex}
        text={blankTexts[blankIndex]}
        isNext={blankIndex === nextBlankIndex}
        verdict={round.isRevealed ? verdict : null}
        onClear={() => onClearBlank(blankIndex)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View accessible role="heading" aria-label={spokenSentence}>
        <TopicEmblem gameId="ruleFillIn" topicId={rule.topicId} />
      </View>
      <Row gap="none" style={[styles.sentence, isCompact && styles.largeTextSentence]}>
        {splitRuleText(rule.text).map((tokens, groupIndex) => (
          <Row key={groupIndex} gap="none" style={styles.group}>
            {tokens.map(renderToken)}
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, borderRadius: RADIUS.lg },
  sentence: { flexWrap: 'wrap', justifyContent: 'center', columnGap: 6, rowGap: SPACING.xs },
  largeTextSentence: { columnGap: 10 },
  group: { maxWidth: '100%' },
});
