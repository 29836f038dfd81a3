import type { ReactElement } from 'react';
import CreditCardIcon from 'react-native-heroicons/outline/CreditCardIcon';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { usePlanState } from '@/hooks/usePlanState';
import { showOutcomeToast } from './accountToasts';
import { ActionRow } from './ActionRow';
import { useSingleAction } from './useSingleAction';

const SUBTITLES = {
  renewing: 'Cancel any time',
  unchecked: 'Cancel any time',
  cancelled: 'Resume it before it ends',
  expired: 'Check your last payment',
};

export function ManageSubscriptionRow(): ReactElement | null {
  const { manageSubscription } = useStores().entitlement.getState();
  const theme = useTheme().name;
  const planState = usePlanState();
  const { runningAction, runExclusiveAction } = useSingleAction();

  async function openManagementPage(): Promise<void> {
    const result = await manageSubscription(theme);
    if (!result.isSuccess) showOutcomeToast(result.failure);
  }

  // An expired subscription keeps the row: after a failed renewal it can still be cancelled.
  if (planState === 'free' || planState === 'lifetime') return null;
  return (
    <ActionRow
      icon={CreditCardIcon}
      title="Manage subscription"
      subtitle={SUBTITLES[planState]}
      isBusy={runningAction !== null}
      onPress={() => runExclusiveAction('manage', openManagementPage)}
    />
  );
}
