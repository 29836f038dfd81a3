import type { ReactElement } from 'react';
import WifiIcon from 'react-native-heroicons/outline/WifiIcon';
import { Notice } from '@/components/ui/Notice';
import { getDaysUntilCheck } from '@/domain/entitlement';
import { formatCount } from '@/domain/format';
import { useStoreState } from '@/hooks/useStoreState';

/** Warns a subscriber who has been offline that premium needs a check. */
export function EntitlementNotice(): ReactElement | null {
  const entitlement = useStoreState('entitlement', (state) => state.entitlement);
  const remainingDays = useStoreState('time', (state) => getDaysUntilCheck(entitlement, state.now));
  if (remainingDays === null) return null;
  const text =
    remainingDays > 0
      ? `Go online in the next ${formatCount(remainingDays, 'day')} to keep Premium open.`
      : 'Go online to open Premium again. We need to check your plan.';
  return <Notice tone="warning" icon={WifiIcon} text={text} />;
}
