import { MapIcon } from '@heroicons/react/24/outline';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { AppLink } from '@/components/AppLink';
import { Message } from '@/components/Message';
import { Page } from '@/components/Page';

export const metadata: Metadata = { title: 'Page not found' };

export default function NotFoundPage(): ReactElement {
  return (
    <Page actions={<AppLink />}>
      <Message icon={MapIcon} tone="info" title="Page not found">
        There’s nothing at this address. Your revision is all in the app.
      </Message>
    </Page>
  );
}
