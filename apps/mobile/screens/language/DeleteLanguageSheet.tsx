import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { StudyLanguage } from '@/domain/studyLanguages';
import { useStoreState } from '@/hooks/useStoreState';

interface DeleteLanguageSheetProps {
  language: StudyLanguage;
  onClose(): void;
}

export function DeleteLanguageSheet({
  language: { code, name },
  onClose,
}: DeleteLanguageSheetProps): ReactElement {
  const isInUse = useStoreState('settings', (state) => state.settings.languageCode === code);
  const deleteLanguage = useStoreState('packs', (state) => state.deleteLanguage);
  const message = 'Your progress is kept, and you can download it again at any time.';

  function confirmDeletion(): void {
    deleteLanguage(code);
    onClose();
  }

  return (
    <Sheet
      title={`Delete ${name}?`}
      message={isInUse ? `You’ll go back to studying in English. ${message}` : message}
      onClose={onClose}
      footer={
        <>
          <Button title="Delete download" variant="danger" onPress={confirmDeletion} />
          <Button title="Keep it" onPress={onClose} />
        </>
      }
    />
  );
}
