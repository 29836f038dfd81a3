import { useState } from 'react';
import { useStores } from '@/contexts/AppContext';
import type { CardBox, CardMark, Deck } from '@/domain/flashcards';
import { useIsPremium } from '@/hooks/useIsPremium';
import { playTapHaptic } from '@/services/feedback';

export interface MarkedCard {
  questionId: string;
  box: CardBox;
  previousMark: CardMark | undefined;
}

export interface CardRound {
  questionIds: string[];
  lockedCount: number;
  /** In order. Its length is the index of the current card. */
  markedCards: MarkedCard[];
  markCurrentCard(box: CardBox): void;
  undoLastMark(): void;
}

/** Buying premium during the round appends the cards of `deck` that were locked. */
export function useCardRound({ unlockedIds, lockedIds }: Deck): CardRound {
  const { cards } = useStores();
  const isPremium = useIsPremium();
  const [markedCards, setMarkedCards] = useState<MarkedCard[]>([]);
  const questionIds = isPremium ? unlockedIds.concat(lockedIds) : unlockedIds;

  function markCurrentCard(box: CardBox): void {
    const questionId = questionIds[markedCards.length];
    if (!questionId) return;
    const { marks, markCard } = cards.getState();
    playTapHaptic();
    markCard(questionId, box);
    setMarkedCards([...markedCards, { questionId, box, previousMark: marks[questionId] }]);
  }

  function undoLastMark(): void {
    const lastCard = markedCards.at(-1);
    if (!lastCard) return;
    cards.getState().restoreMark(lastCard.questionId, lastCard.previousMark);
    setMarkedCards(markedCards.slice(0, -1));
  }

  const lockedCount = isPremium ? 0 : lockedIds.length;
  return { questionIds, lockedCount, markedCards, markCurrentCard, undoLastMark };
}
