import { useState, type ReactElement } from 'react';
import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/contexts/AppContext';
import { createDeck, createRoundDeck, getDeckTitle, type Deck } from '@/domain/flashcards';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import type { ScreenProps } from '@/navigation/routes';
import { CardStackView } from './CardStackView';
import { NO_WRONG_ANSWERS_TEXT } from './DeckRow';
import { RoundSummaryView } from './RoundSummaryView';
import { UnlockOfferView } from './UnlockOfferView';
import { useCardRound } from './useCardRound';

interface CardRoundViewProps {
  title: string;
  deck: Deck;
  onRepeat(questionIds: string[]): void;
}

function CardRoundView({ title, deck, onRepeat }: CardRoundViewProps): ReactElement {
  const round = useCardRound(deck);
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);
  const currentId = round.questionIds[round.markedCards.length];
  if (currentId) return <CardStackView title={title} round={round} currentId={currentId} />;
  if (round.lockedCount > 0 && !isOfferDismissed) {
    return (
      <UnlockOfferView title={title} round={round} onDismiss={() => setIsOfferDismissed(true)} />
    );
  }
  return <RoundSummaryView title={title} round={round} onRepeat={onRepeat} />;
}

export function FlashcardsScreen({ navigation, route }: ScreenProps<'Flashcards'>): ReactElement {
  const { deckId, isLearningOnly } = route.params;
  const { cards, progress } = useStores();
  const library = useLibrary();
  const isPremium = useIsPremium();
  const title = getDeckTitle(deckId, library);
  const [roundIndex, setRoundIndex] = useState(0);
  const [roundDeck, setRoundDeck] = useState(() => {
    const deck = createDeck(deckId, library, progress.getState().questionStats, isPremium);
    return createRoundDeck(deckId, deck, cards.getState().marks, isLearningOnly);
  });

  function repeatCards(questionIds: string[]): void {
    setRoundDeck({ unlockedIds: questionIds, lockedIds: [] });
    setRoundIndex(roundIndex + 1);
  }

  if (roundDeck.unlockedIds.length > 0) {
    return <CardRoundView key={roundIndex} title={title} deck={roundDeck} onRepeat={repeatCards} />;
  }
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState
        icon={CheckBadgeIcon}
        tone="success"
        title={NO_WRONG_ANSWERS_TEXT}
        message="A question you get wrong stays in this deck until you get it right."
        action={{
          title: 'Choose a topic',
          onPress: () => navigation.popTo('Tabs', { screen: 'Practice' }),
        }}
      />
    </Screen>
  );
}
