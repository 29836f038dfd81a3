import { MIN_PASSWORD_LENGTH } from '../auth/credentialRules';

/** A failed form post redirects to its page with one of these keys as the `error` parameter. */
const FORM_ERRORS = {
  invalidEmail: { field: 'email', message: 'Enter an email address like name@example.com.' },
  emailTaken: { field: 'email', message: 'That email already has an account. Sign in instead.' },
  passwordTooShort: {
    field: 'password',
    message: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  },
  passwordTooLong: { field: 'password', message: 'That password is too long. Try a shorter one.' },
  wrongCredentials: {
    field: 'password',
    message: 'That email and password don’t match. Check them and try again.',
  },
  rateLimited: { field: 'form', message: 'Too many tries. Wait 15 minutes, then try again.' },
  invalidLink: {
    field: 'form',
    message: 'This link has expired. Go back to the app and start again.',
  },
  unavailable: { field: 'form', message: 'We couldn’t do that just now. Try again in a moment.' },
} as const;

export type FormErrorCode = keyof typeof FORM_ERRORS;
export type FieldErrors = { email?: string; password?: string; form?: string };

export class FormError extends Error {
  constructor(readonly code: FormErrorCode) {
    super(`Form refused: ${code}`);
  }
}

export function getFieldErrors(code: string | undefined): FieldErrors {
  if (!code || !Object.hasOwn(FORM_ERRORS, code)) return {};
  const { field, message } = FORM_ERRORS[code as FormErrorCode];
  return { [field]: message };
}
