import type { ReactElement } from 'react';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import WifiIcon from 'react-native-heroicons/outline/WifiIcon';
import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getDaysUntilCheck } from '@/domain/entitlement';
import { formatCount } from '@/domain/format';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useStoreState } from '@/hooks/useStoreState';
import { showRestoreToast } from '../account/accountToasts';
import { useSingleAction } from '../account/useSingleAction';

/** Warns a subscriber who has been offline, or whose session has ended, that a check is due. */
export function EntitlementNotice(): ReactElement | null {
  const { restorePurchases } = useStores().account.getState();
  const theme = useTheme().name;
  const isSignedIn = useIsSignedIn();
  const entitlement = useStoreState('entitlement', (state) => state.entitlement);
  const remainingDays = useStoreState('time', (state) => getDaysUntilCheck(entitlement, state.now));
  const { runningAction, runExclusiveAction } = useSingleAction();
  if (remainingDays === null) return null;

  const instruction = isSignedIn ? 'Go online' : 'Sign in';
  const text =
    remainingDays > 0
      ? `${instruction} within ${formatCount(remainingDays, 'day')} to keep Premium open.`
      : `${instruction} to open Premium again. We need to check your plan.`;
  const idleTitle = isSignedIn ? 'Check now' : 'Sign in';
  const action = {
    title: runningAction ? 'Checking' : idleTitle,
    onPress: () =>
      runExclusiveAction('restore', () => restorePurchases(theme).then(showRestoreToast)),
  };
  return (
    <Notice tone="warning" icon={isSignedIn ? WifiIcon : UserIcon} text={text} action={action} />
  );
}
