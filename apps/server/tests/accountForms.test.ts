import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../dev/testServer';
import { buildUrl, FORM_PATHS, PAGE_PATHS } from '../http/pages';
import {
  AUTHORIZATION_QUERY,
  createAccount,
  generateEmail,
  PASSWORD,
  submitCreateAccount,
  submitSignIn,
} from './support/accounts';
import { describeRefusal, getCookieHeader, getRedirectParameter, postForm } from './support/http';

const server = await startTestServer();
afterAll(server.stop);
const { email } = await createAccount(server);

describe('account creation', () => {
  test.each([
    ['invalidEmail', 'no-at-sign', PASSWORD],
    ['invalidEmail', 'a@example.test\r\nBcc: b@example.test', PASSWORD],
    ['passwordTooShort', 'short@example.test', '1234567'],
    ['passwordTooLong', 'long@example.test', 'ș'.repeat(37)],
  ])('returns %s for %j', async (expectedError, typedEmail, password) => {
    const response = await submitCreateAccount(server, typedEmail, password);
    expect(getRedirectParameter(response, 'error')).toBe(expectedError);
  });

  test('refuses a registered email in another case', async () => {
    const response = await submitCreateAccount(server, email.toUpperCase(), 'another password');
    expect(getRedirectParameter(response, 'error')).toBe('emailTaken');
  });

  test('signs in when the form is repeated with the same password', async () => {
    expect(getRedirectParameter(await submitCreateAccount(server, email), 'code')).not.toBeNull();
  });
});

describe('sign-in', () => {
  test('ignores the case of the email and spaces around it', async () => {
    const response = await submitSignIn(server, ` ${email.toUpperCase()} `);
    expect(getRedirectParameter(response, 'code')).not.toBeNull();
  });

  test('refuses a wrong password', async () => {
    const response = await submitSignIn(server, email, 'wrong password');
    expect(getRedirectParameter(response, 'error')).toBe('wrongCredentials');
  });

  test('gives an unknown email the same error as a wrong password', async () => {
    const response = await submitSignIn(server, generateEmail());
    expect(getRedirectParameter(response, 'error')).toBe('wrongCredentials');
  });

  test('refuses a password that matches only in its first 72 bytes', async () => {
    const newEmail = generateEmail();
    await submitCreateAccount(server, newEmail, 'x'.repeat(72));
    const response = await submitSignIn(server, newEmail, 'x'.repeat(73));
    expect(getRedirectParameter(response, 'error')).toBe('wrongCredentials');
  });

  test('refills the typed email as escaped text after an error', async () => {
    const response = await submitSignIn(server, '"><b>bold</b>');
    const page = await fetch(server.url + response.headers.get('Location'), {
      headers: { Cookie: getCookieHeader(response) },
    });
    expect(await page.text()).toContain('value="&quot;&gt;&lt;b&gt;bold&lt;/b&gt;"');
  });
});

describe('form protection', () => {
  test.each(Object.values(FORM_PATHS))('refuses a cross-site post to %s', async (path) => {
    const response = await postForm(
      server,
      buildUrl(path, AUTHORIZATION_QUERY),
      { email, password: PASSWORD },
      { Origin: 'https://other.example.test' },
    );
    expect(await describeRefusal(response)).toBe('403 cross_site_request');
  });

  test('refuses a post with no Origin', async () => {
    const response = await fetch(server.url + FORM_PATHS.signIn, { method: 'POST' });
    expect(await describeRefusal(response)).toBe('403 cross_site_request');
  });

  test('refuses a body over 16 KiB', async () => {
    const response = await submitSignIn(server, email, 'x'.repeat(17_000));
    expect(await describeRefusal(response)).toBe('413 payload_too_large');
  });

  test('forbids framing the sign-in page', async () => {
    const response = await fetch(server.url + buildUrl(PAGE_PATHS.signIn, AUTHORIZATION_QUERY));
    expect(response.headers.get('Content-Security-Policy')).toContain("frame-ancestors 'none'");
  });
});
