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

export const metadata: Metadata = { title: 'Create an account' };

export default async function CreateAccountPage(props: PageProps): Promise<ReactElement> {
  const query = await readQuery(props);
  const request = parseAuthorizationRequest(query);
  if (!request) return <InvalidLinkPage theme={query.theme} appButtonLabel="Sign in" />;

  const errors = getFieldErrors(query.error);
  return (
    <Page
      theme={query.theme}
      formAction={buildUrl(FORM_PATHS.createAccount, request)}
      actions={
        <>
          <button className="button">Create account</button>
          <a className="link" href={buildUrl(PAGE_PATHS.signIn, request)}>
            I already have an account
          </a>
        </>
      }
    >
      <Hero title="Create an account">
        It’s only for Premium. Your progress stays on your phone.
      </Hero>
      <Notice tone="error" message={errors.form} />
      <EmailField error={errors.email} />
      <PasswordField label="Password" isNew error={errors.password} />
    </Page>
  );
}
