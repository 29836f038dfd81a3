import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { buildUrl, PAGE_PATHS } from '@/http/pages';

interface Props {
  requestedChange: string | undefined;
  availableChange: 'cancel' | 'resume';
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
      message={availableChange === 'resume' ? 'Subscription cancelled.' : 'Subscription resumed.'}
    />
  );
}
