import { EnvelopeIcon } from '@heroicons/react/24/outline';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { parseAuthorizationRequest } from '@/auth/authorizationRequest';
import { RESET_LINK_LIFETIME_MINUTES } from '@/auth/passwordReset';
import { Message } from '@/components/Message';
import { Page } from '@/components/Page';
import { SignInLink } from '@/components/SignInLink';
import { getCookie } from '@/http/cookies';
import { buildUrl, PAGE_PATHS, readQuery, type PageProps } from '@/http/pages';

export const metadata: Metadata = { title: 'Check your email' };

export default async function CheckEmailPage(props: PageProps): Promise<ReactElement> {
  const query = await readQuery(props);
  const email = await getCookie('typed_email');
  return (
    <Page
      theme={query.theme}
      actions={
        <>
          <SignInLink request={parseAuthorizationRequest(query)} variant="button" />
          <a className="link" href={buildUrl(PAGE_PATHS.forgotPassword, query)}>
            Send it again
          </a>
        </>
      }
    >
      <Message icon={EnvelopeIcon} tone="info" title="Check your email">
        {email && <strong className="recipient">{email}</strong>}
        If that email has an account, a reset link is on its way. It works for{' '}
        {RESET_LINK_LIFETIME_MINUTES} minutes. Look in your junk mail too.
      </Message>
    </Page>
  );
}
