import type { ReactElement } from 'react';
import { MAX_EMAIL_LENGTH } from '@/auth/credentialRules';
import { getCookie } from '@/http/cookies';
import { Field } from './Field';

export async function EmailField({ error }: { error?: string }): Promise<ReactElement> {
  return (
    <Field
      name="email"
      label="Email"
      type="email"
      autoComplete="username"
      maxLength={MAX_EMAIL_LENGTH}
      defaultValue={await getCookie('typed_email')}
      error={error}
    />
  );
}
