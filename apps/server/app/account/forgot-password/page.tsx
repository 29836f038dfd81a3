import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { parseAuthorizationRequest } from '@/auth/authorizationRequest';
import { EmailField } from '@/components/EmailField';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { SignInLink } from '@/components/SignInLink';
import { getFieldErrors } from '@/http/formErrors';
import { buildUrl, FORM_PATHS, readQuery, type PageProps } from '@/http/pages';

export const metadata: Metadata = { title: 'Forgotten password' };

export default async function ForgotPasswordPage(props: PageProps): Promise<ReactElement> {
  const query = await readQuery(props);
  const request = parseAuthorizationRequest(query);
  const errors = getFieldErrors(query.error);
  return (
    <Page
      theme={query.theme}
      formAction={buildUrl(FORM_PATHS.forgotPassword, request ?? { theme: query.theme })}
      actions={
        <>
          <button className="button">Send reset link</button>
          <SignInLink request={request} variant="link" />
        </>
      }
    >
      <Hero title="Forgotten your password?">We’ll email you a link to choose a new one.</Hero>
      <Notice tone="error" message={errors.form} />
      <EmailField error={errors.email} />
    </Page>
  );
}
