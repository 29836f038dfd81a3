import type { ReactElement } from 'react';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import { IconButton } from '@/components/ui/IconButton';
import type { CardRound } from './useCardRound';

export function UndoButton({ round }: { round: CardRound }): ReactElement {
  return (
    <IconButton
      icon={ArrowUturnLeftIcon}
      label="Undo last card"
      disabled={round.markedCards.length === 0}
      onPress={round.undoLastMark}
    />
  );
}
