import { CheckBadgeIcon, CheckIcon, CreditCardIcon } from '@heroicons/react/24/outline';
import type { ReactElement } from 'react';
import { Message } from '@/components/Message';
import type { Purchase } from '@/db/schema';

/** Shown when `purchase` can be neither cancelled nor resumed. */
export function NoRenewalMessage({ purchase }: { purchase: Purchase | undefined }): ReactElement {
  if (purchase?.planId === 'lifetime') {
    return (
      <Message icon={CheckBadgeIcon} tone="success" title="Premium for life">
        You paid once. There’s nothing to renew or cancel.
      </Message>
    );
  }
  if (purchase?.status === 'cancelled') {
    return (
      <Message icon={CheckIcon} tone="success" title="Subscription cancelled">
        You won’t be charged again. You can choose a plan in the app.
      </Message>
    );
  }
  return (
    <Message icon={CreditCardIcon} tone="info" title="No subscription">
      You aren’t being charged. You can choose a plan in the app.
    </Message>
  );
}
