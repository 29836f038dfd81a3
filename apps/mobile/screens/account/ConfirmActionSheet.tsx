import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { BillingFailure } from '@/services/billing/BillingService';
import { showToast } from '@/services/feedback';
import type { BillingResult } from '@/stores/billingResult';
import { OUTCOME_TEXT } from './outcomes';
import { useSingleAction } from './useSingleAction';

interface ConfirmActionSheetProps {
  title: string;
  message: string;
  confirmTitle: string;
  successText: string;
  action(): Promise<BillingResult<void>>;
  onClose(): void;
}

/** Asks before a destructive `action`, and stays open while it runs and after it fails. */
export function ConfirmActionSheet({
  title,
  message,
  confirmTitle,
  successText,
  action,
  onClose,
}: ConfirmActionSheetProps): ReactElement {
  const { runningAction, runExclusiveAction } = useSingleAction();
  const [failure, setFailure] = useState<BillingFailure | null>(null);
  const isRunning = runningAction !== null;

  async function confirmAction(): Promise<void> {
    setFailure(null);
    const result = await action();
    if (!result.isSuccess) return setFailure(result.failure);
    onClose();
    showToast('success', successText);
  }

  /** A running `action` cannot be cancelled, so closing would only hide its result. */
  function closeIfIdle(): void {
    if (!isRunning) onClose();
  }

  const footer = (
    <>
      {failure && <Notice tone="error" text={OUTCOME_TEXT[failure].message} />}
      <Button
        title={confirmTitle}
        variant="danger"
        isBusy={isRunning}
        onPress={() => runExclusiveAction('confirm', confirmAction)}
      />
      <Button title="Not now" isDisabled={isRunning} onPress={onClose} />
    </>
  );
  return <Sheet title={title} message={message} onClose={closeIfIdle} footer={footer} />;
}
