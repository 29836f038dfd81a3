import { ClockIcon } from '@heroicons/react/24/outline';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { findResetUser } from '@/auth/passwordReset';
import { Field } from '@/components/Field';
import { Hero } from '@/components/Hero';
import { Message } from '@/components/Message';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { PasswordField } from '@/components/PasswordField';
import { getFieldErrors } from '@/http/formErrors';
import { buildUrl, FORM_PATHS, PAGE_PATHS, readQuery, type PageProps } from '@/http/pages';

export const metadata: Metadata = { title: 'Choose a new password' };

export default async function ResetPasswordPage(props: PageProps): Promise<ReactElement> {
  const { token = '', theme, error } = await readQuery(props);
  const user = await findResetUser(token);
  if (!user) {
    return (
      <Page
        theme={theme}
        actions={
          <a className="button" href={buildUrl(PAGE_PATHS.forgotPassword, { theme })}>
            Get a new link
          </a>
        }
      >
        <Message icon={ClockIcon} tone="warning" title="This link has expired">
          A reset link works once, and only for a short time.
        </Message>
      </Page>
    );
  }

  const errors = getFieldErrors(error);
  return (
    <Page
      theme={theme}
      formAction={buildUrl(FORM_PATHS.resetPassword, { token, theme })}
      actions={<button className="button">Save password</button>}
    >
      <Hero title="Choose a new password">Saving it signs you out on every phone.</Hero>
      <Notice tone="error" message={errors.form} />
      <Field name="email" label="Email" readOnly autoComplete="username" value={user.email} />
      <PasswordField label="New password" isNew error={errors.password} />
    </Page>
  );
}
