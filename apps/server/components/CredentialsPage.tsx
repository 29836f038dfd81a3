import type { ReactElement } from 'react';
import { parseAuthorizationRequest } from '@/auth/authorizationRequest';
import { getFieldErrors } from '@/http/formErrors';
import { buildUrl, PAGE_PATHS, type Query } from '@/http/pages';
import { EmailField } from './EmailField';
import { Hero } from './Hero';
import { InvalidLinkPage } from './InvalidLinkPage';
import { Notice } from './Notice';
import { Page } from './Page';
import { PasswordField } from './PasswordField';

interface Props {
  query: Query;
  title: string;
  summary: string;
  submitButton: { label: string; path: string };
  secondaryLink: { label: string; path: string };
  isNewAccount?: boolean;
}

/** An email and password form that completes the authorization request in `query`. */
export function CredentialsPage({
  query,
  title,
  summary,
  submitButton,
  secondaryLink,
  isNewAccount = false,
}: Props): ReactElement {
  const request = parseAuthorizationRequest(query);
  if (!request) return <InvalidLinkPage theme={query.theme} appButtonLabel="Sign in" />;

  const errors = getFieldErrors(query.error);
  return (
    <Page
      theme={query.theme}
      formAction={buildUrl(submitButton.path, request)}
      actions={
        <>
          <button className="button">{submitButton.label}</button>
          <a className="link" href={buildUrl(secondaryLink.path, request)}>
            {secondaryLink.label}
          </a>
        </>
      }
    >
      <Hero title={title}>{summary}</Hero>
      <Notice tone="error" message={errors.form} />
      <EmailField error={errors.email} />
      <PasswordField label="Password" isNew={isNewAccount} error={errors.password} />
      {!isNewAccount && (
        <a className="link" href={buildUrl(PAGE_PATHS.forgotPassword, request)}>
          Forgotten your password?
        </a>
      )}
    </Page>
  );
}
