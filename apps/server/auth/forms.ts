import { pageThemeSchema } from '@hardhat-ready/api-contract';
import { after } from 'next/server';
import { deleteCookie, setCookie } from '../http/cookies';
import { FormError } from '../http/formErrors';
import type { FormSubmission } from '../http/formRoute';
import { buildUrl, PAGE_PATHS } from '../http/pages';
import { describeError } from '../runtime/logging';
import { getServices } from '../runtime/services';
import { parseAuthorizationRequest, type AuthorizationRequest } from './authorizationRequest';
import { MAX_EMAIL_LENGTH } from './credentialRules';
import { isCorrectPassword, parseEmail, parseNewPassword } from './credentials';
import { authorizeUser } from './oauth';
import { resetPassword, sendResetLink } from './passwordReset';
import { clearAttempts, consumeAttempt, type RateLimitName } from './rateLimits';
import { createUser, findUserByEmail, isPasswordUnchanged, type User } from './users';

async function enforceRateLimit(name: RateLimitName, key: string | undefined): Promise<void> {
  if (key && !(await consumeAttempt(name, key))) throw new FormError('rateLimited');
}

async function readEmail({ fields }: FormSubmission): Promise<string> {
  await setCookie('typed_email', (fields.email ?? '').slice(0, MAX_EMAIL_LENGTH));
  return parseEmail(fields.email);
}

function readAuthorizationRequest({ query }: FormSubmission): AuthorizationRequest {
  const authorizationRequest = parseAuthorizationRequest(query);
  if (!authorizationRequest) throw new FormError('invalidLink');
  return authorizationRequest;
}

async function findUserByCredentials(email: string, password: string): Promise<User | undefined> {
  await enforceRateLimit('signInByEmail', email);
  const user = await findUserByEmail(email);
  if (!(await isCorrectPassword(password, user?.passwordHash))) return undefined;
  await clearAttempts('signInByEmail', email);
  return user;
}

async function completeSignIn(user: User, request: AuthorizationRequest): Promise<string> {
  const redirectUri = await authorizeUser(user.id, request);
  // A reset deletes only the codes that exist, so it misses this one if it ran during bcrypt.
  if (!(await isPasswordUnchanged(user))) throw new FormError('wrongCredentials');
  await deleteCookie('typed_email');
  return redirectUri;
}

export async function submitSignIn(submission: FormSubmission): Promise<string> {
  const authorizationRequest = readAuthorizationRequest(submission);
  const email = await readEmail(submission);
  await enforceRateLimit('formByAddress', submission.clientAddress);

  const user = await findUserByCredentials(email, submission.fields.password ?? '');
  if (!user) throw new FormError('wrongCredentials');
  return completeSignIn(user, authorizationRequest);
}

export async function submitCreateAccount(submission: FormSubmission): Promise<string> {
  const authorizationRequest = readAuthorizationRequest(submission);
  const email = await readEmail(submission);
  const password = parseNewPassword(submission.fields.password);
  await enforceRateLimit('formByAddress', submission.clientAddress);

  // Repeating the form after a lost reply signs in to the account that the first post created.
  const user =
    (await createUser(email, password)) ?? (await findUserByCredentials(email, password));
  if (!user) throw new FormError('emailTaken');
  return completeSignIn(user, authorizationRequest);
}

export async function submitForgotPassword(submission: FormSubmission): Promise<string> {
  const email = await readEmail(submission);
  await enforceRateLimit('formByAddress', submission.clientAddress);
  await enforceRateLimit('resetByEmail', email);

  const theme = pageThemeSchema.safeParse(submission.query.theme).data;
  // Runs after the response, so that its timing does not reveal whether the account exists.
  after(() =>
    sendResetLink(email, theme).catch((error: unknown) => {
      getServices().logger.error(describeError(error), 'Sending the reset link failed');
    }),
  );
  return buildUrl(PAGE_PATHS.checkEmail, submission.query);
}

export async function submitResetPassword({
  fields,
  query,
  clientAddress,
}: FormSubmission): Promise<string> {
  const password = parseNewPassword(fields.password);
  await enforceRateLimit('formByAddress', clientAddress);

  const user = await resetPassword(query.token ?? '', password);
  if (!user) throw new FormError('invalidLink');
  await clearAttempts('signInByEmail', user.email);
  return buildUrl(PAGE_PATHS.passwordChanged, { theme: query.theme });
}
