import bcrypt from 'bcrypt';
import { z } from 'zod';
import { FormError } from '../http/formErrors';
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from './credentialRules';

const BCRYPT_COST = 12;

const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_EMAIL_LENGTH));

export function parseEmail(input: string | undefined): string {
  const result = emailSchema.safeParse(input);
  if (!result.success) throw new FormError('invalidEmail');
  return result.data;
}

export function parseNewPassword(password = ''): string {
  if (password.length < MIN_PASSWORD_LENGTH) throw new FormError('passwordTooShort');
  if (Buffer.byteLength(password) > MAX_PASSWORD_BYTES) throw new FormError('passwordTooLong');
  return password;
}

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Takes the same time without a `passwordHash`, so timing does not reveal an unknown email. */
export async function isCorrectPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (Buffer.byteLength(password) > MAX_PASSWORD_BYTES) return false;
  if (passwordHash) return bcrypt.compare(password, passwordHash);
  await hashPassword(password);
  return false;
}
