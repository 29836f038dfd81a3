import { useState, type ReactElement } from 'react';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import { ListRow } from '@/components/ui/ListRow';
import { ReplaceProgressSheet } from './ReplaceProgressSheet';

export function ResetProgressRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={TrashIcon}
        tone="error"
        title="Reset progress"
        subtitle="Start again from nothing"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ReplaceProgressSheet
          title="Reset all progress?"
          message="This wipes your answers, mock results, flashcards, game scores, highlights, read marks, flags, XP and streak. It can’t be undone. You keep Premium, your settings, your test date and downloaded languages."
          confirmTitle="Reset everything"
          successText="Progress reset"
          entries={[]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
