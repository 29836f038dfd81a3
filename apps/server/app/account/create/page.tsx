import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { CredentialsPage } from '@/components/CredentialsPage';
import { FORM_PATHS, PAGE_PATHS, readQuery, type PageProps } from '@/http/pages';

export const metadata: Metadata = { title: 'Create an account' };

export default async function CreateAccountPage(props: PageProps): Promise<ReactElement> {
  return (
    <CredentialsPage
      query={await readQuery(props)}
      title="Create an account"
      summary="It’s only for Premium. Your progress stays on your phone."
      submitButton={{ label: 'Create account', path: FORM_PATHS.createAccount }}
      secondaryLink={{ label: 'I already have an account', path: PAGE_PATHS.signIn }}
      isNewAccount
    />
  );
}
