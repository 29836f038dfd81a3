import type { ReactElement } from 'react';
import type { RenewalChange } from '@/billing/protocol';
import { Notice } from '@/components/Notice';
import { buildUrl, PAGE_PATHS } from '@/http/pages';

interface Props {
  requestedChange: RenewalChange | undefined;
  availableChange: RenewalChange;
}

export function ChangeNotice({ requestedChange, availableChange }: Props): ReactElement | null {
  if (!requestedChange) return null;
  // The requested change stays available until the provider's event arrives.
  if (requestedChange === availableChange) {
    return (
      <>
        <Notice tone="warning" message="We’re confirming your change." />
        <a
          className="link"
          href={buildUrl(PAGE_PATHS.subscription, { requested: requestedChange })}
        >
          Check again
        </a>
      </>
    );
  }
  return (
    <Notice
      tone="success"
      message={requestedChange === 'cancel' ? 'Subscription cancelled.' : 'Subscription resumed.'}
    />
  );
}
