import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';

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
        <meta httpEquiv="refresh" content="5" />
        <Notice tone="warning" message="We’re confirming your change. This page will update." />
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
