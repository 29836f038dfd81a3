import { CheckIcon } from '@heroicons/react/24/outline';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { AppLink } from '@/components/AppLink';
import { Message } from '@/components/Message';
import { Page } from '@/components/Page';
import { readQuery, type PageProps } from '@/http/pages';

export const metadata: Metadata = { title: 'Password changed' };

export default async function PasswordChangedPage(props: PageProps): Promise<ReactElement> {
  const { theme } = await readQuery(props);
  return (
    <Page theme={theme} actions={<AppLink />}>
      <Message icon={CheckIcon} tone="success" title="Password changed">
        Go back to the app and sign in with your new password.
      </Message>
    </Page>
  );
}
