import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FREE_CARD_LIMIT } from '@/domain/flashcards';
import { formatCount } from '@/domain/format';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { UndoButton } from './UndoButton';
import type { CardRound } from './useCardRound';

interface UnlockOfferViewProps {
  title: string;
  round: CardRound;
  onDismiss(): void;
}

/** Takes the position of a deck's first locked card. */
export function UnlockOfferView({ title, round, onDismiss }: UnlockOfferViewProps): ReactElement {
  const openPaywall = useOpenPaywall();
  const footer = (
    <>
      <Button title="Unlock with Premium" onPress={() => openPaywall()} />
      <Button title="See how I did" variant="link" size="small" onPress={onDismiss} />
    </>
  );
  return (
    <Screen
      header={<Header title={title} actions={<UndoButton round={round} />} />}
      footer={footer}
    >
      <HeroCard style={styles.card}>
        <IconTile icon={LockClosedIcon} tone="accent" size={72} />
        <Text role="heading" variant="title" color="onHero" isCentered>
          {`${formatCount(round.lockedCount, 'more card')} in this deck`}
        </Text>
        <Text color="onHeroSecondary" isCentered>
          {`The first ${FREE_CARD_LIMIT} cards of every deck are free. Premium opens all the rest.`}
        </Text>
      </HeroCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
