import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { parseAuthorizationRequest } from '@/auth/authorizationRequest';
import { EmailField } from '@/components/EmailField';
import { Hero } from '@/components/Hero';
import { InvalidLinkPage } from '@/components/InvalidLinkPage';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { PasswordField } from '@/components/PasswordField';
import { getFieldErrors } from '@/http/formErrors';
import { buildUrl, FORM_PATHS, PAGE_PATHS, readQuery, type PageProps } from '@/http/pages';

export const metadata: Metadata = { title: 'Sign in' };

export default async function SignInPage(props: PageProps): Promise<ReactElement> {
  const query = await readQuery(props);
  const request = parseAuthorizationRequest(query);
  if (!request) return <InvalidLinkPage theme={query.theme} appButtonLabel="Sign in" />;

  const errors = getFieldErrors(query.error);
  return (
    <Page
      theme={query.theme}
      formAction={buildUrl(FORM_PATHS.signIn, request)}
      actions={
        <>
          <button className="button">Sign in</button>
          <a className="link" href={buildUrl(PAGE_PATHS.createAccount, request)}>
            Create an account
          </a>
        </>
      }
    >
      <Hero title="Sign in">Your account keeps Premium with you on any phone.</Hero>
      <Notice tone="error" message={errors.form} />
      <EmailField error={errors.email} />
      <PasswordField label="Password" error={errors.password} />
      <a className="link" href={buildUrl(PAGE_PATHS.forgotPassword, request)}>
        Forgotten your password?
      </a>
    </Page>
  );
}
