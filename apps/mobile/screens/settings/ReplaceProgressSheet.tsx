import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useStores } from '@/contexts/AppContext';
import { showToast } from '@/services/feedback';
import type { StorageEntry } from '@/storage/storageKey';

interface ReplaceProgressSheetProps {
  title: string;
  message: string;
  confirmTitle: string;
  successText: string;
  entries: readonly StorageEntry[];
  onClose(): void;
  children?: ReactNode;
}

/** Asks before replacing all progress with `entries`, and stays open until that is done. */
export function ReplaceProgressSheet({
  title,
  message,
  confirmTitle,
  successText,
  entries,
  onClose,
  children,
}: ReplaceProgressSheetProps): ReactElement {
  const { replaceProgress } = useStores();
  const [phase, setPhase] = useState<'asking' | 'working' | 'failed'>('asking');
  const isWorking = phase === 'working';

  async function confirmReplacement(): Promise<void> {
    setPhase('working');
    try {
      await replaceProgress(entries);
    } catch {
      setPhase('failed');
      return;
    }
    onClose();
    showToast('success', successText);
  }

  function cancelReplacement(): void {
    if (!isWorking) onClose();
  }

  const footer = (
    <>
      {phase === 'failed' && (
        <Notice
          tone="error"
          text="That couldn’t be saved, so nothing changed. Free up space and try again."
        />
      )}
      <Button
        title={confirmTitle}
        variant="danger"
        isBusy={isWorking}
        onPress={() => void confirmReplacement()}
      />
      <Button title="Keep my progress" isDisabled={isWorking} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} message={message} onClose={cancelReplacement} footer={footer}>
      {children}
    </Sheet>
  );
}
