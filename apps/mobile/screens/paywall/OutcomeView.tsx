import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { OUTCOME_TEXT, type Outcome } from '../account/outcomes';

interface OutcomeViewProps {
  header: ReactElement;
  outcome: Outcome;
  retryTitle?: string;
  isRetrying?: boolean;
  onRetry(): void;
  onBack(): void;
}

export function OutcomeView({
  header,
  outcome,
  retryTitle = 'Try again',
  isRetrying = false,
  onRetry,
  onBack,
}: OutcomeViewProps): ReactElement {
  const { canRetry, icon, tone, title, message } = OUTCOME_TEXT[outcome];

  useAnnouncement(isRetrying ? null : `${title}. ${message}`);

  const footer = (
    <>
      {canRetry && <Button title={retryTitle} isBusy={isRetrying} onPress={onRetry} />}
      <Button title="Go back" variant={canRetry ? 'link' : 'primary'} onPress={onBack} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState icon={icon} tone={tone} title={title} message={message} />
    </Screen>
  );
}
