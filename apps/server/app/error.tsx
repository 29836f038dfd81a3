'use client';

import { ExclamationTriangleIcon } from '@heroicons/react/24/outline';
import { useSearchParams } from 'next/navigation';
import type { ReactElement } from 'react';
import { Message } from '@/components/Message';
import { Page } from '@/components/Page';

export default function ErrorPage(): ReactElement {
  const theme = useSearchParams().get('theme') ?? undefined;
  return (
    <Page
      theme={theme}
      actions={
        <button className="button" onClick={() => location.reload()}>
          Try again
        </button>
      }
    >
      <Message icon={ExclamationTriangleIcon} tone="error" title="That didn’t load">
        The fault is at our end. Try again in a moment.
      </Message>
    </Page>
  );
}
