import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { CredentialsPage } from '@/components/CredentialsPage';
import { FORM_PATHS, PAGE_PATHS, readQuery, type PageProps } from '@/http/pages';

export const metadata: Metadata = { title: 'Sign in' };

export default async function SignInPage(props: PageProps): Promise<ReactElement> {
  return (
    <CredentialsPage
      query={await readQuery(props)}
      title="Sign in"
      summary="Your account keeps Premium with you on any phone."
      submitButton={{ label: 'Sign in', path: FORM_PATHS.signIn }}
      secondaryLink={{ label: 'Create an account', path: PAGE_PATHS.createAccount }}
    />
  );
}
