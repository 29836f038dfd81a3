import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EnglishToggle } from '@/components/EnglishToggle';
import { QuestionProgress } from '@/components/question/QuestionProgress';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { Header } from '@/components/ui/Header';
import { ScreenFrame } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FIXED_AREA_FONT_SCALE, SPACING } from '@/constants/theme';
import { getAnswerText } from '@/domain/questionText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLibrary } from '@/hooks/useLibrary';
import { useTranslatedItem } from '@/hooks/useTranslatedItem';
import { BoxButtons } from './BoxButtons';
import { Flashcard } from './Flashcard';
import { UndoButton } from './UndoButton';
import type { CardRound } from './useCardRound';
import type { CardPosition } from './useCardSwipe';

interface CardStackViewProps {
  title: string;
  round: CardRound;
  currentId: string;
}

/** Mounts at most three cards: the next, the current, and the last marked, which undo brings back. */
export function CardStackView({ title, round, currentId }: CardStackViewProps): ReactElement {
  const { questionIds, markedCards, markCurrentCard } = round;
  const [flippedId, setFlippedId] = useState<string | null>(null);
  const { item: question, languageCode } = useTranslatedItem(useLibrary().getQuestion(currentId));
  const isFlipped = flippedId === currentId;
  const nextId = questionIds[markedCards.length + 1];
  const lastCard = markedCards.at(-1);

  const shownTexts = isFlipped ? [getAnswerText(question), question.explanation] : [question.stem];
  const announcement = shownTexts.join('. ');
  useAnnouncement(announcement);

  function renderCard(questionId: string, position: CardPosition): ReactElement {
    return (
      <Flashcard
        key={questionId}
        questionId={questionId}
        position={position}
        isFlipped={questionId === flippedId && position !== 'next'}
        onFlip={() => setFlippedId(isFlipped ? null : currentId)}
        onMark={markCurrentCard}
      />
    );
  }

  const actions = (
    <>
      <EnglishToggle />
      <ReadAloudButton parts={shownTexts.map((text) => ({ text, languageCode }))} />
    </>
  );
  const footer = (
    <>
      {markedCards.length === 0 && (
        <Text
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
          isCentered
        >
          Swipe right if you know it, left if not
        </Text>
      )}
      <BoxButtons onMark={markCurrentCard} />
    </>
  );
  return (
    <ScreenFrame header={<Header title={title} actions={actions} />} footer={footer}>
      <View style={styles.content}>
        <Row gap="xs" style={styles.progress}>
          <QuestionProgress questionIndex={markedCards.length} questionCount={questionIds.length} />
          <UndoButton round={round} />
        </Row>
        <View style={styles.stack}>
          {nextId && renderCard(nextId, 'next')}
          {renderCard(currentId, 'current')}
          {lastCard && renderCard(lastCard.questionId, lastCard.box)}
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
  progress: { paddingLeft: SPACING.gutter, paddingRight: SPACING.sm },
  stack: { flex: 1 },
});
