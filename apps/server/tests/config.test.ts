import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { beforeAll, describe, expect, test } from 'vitest';
import { spawnNext } from '../dev/nextProcess';
import { generateSecrets } from '../dev/secrets';
import { parseConfig } from '../runtime/config';

const { JWT_SECRET, EDITOR_TOKEN } = generateSecrets();
const environment = {
  DATABASE_URL: 'postgres://db.example.test/hardhat_ready',
  PUBLIC_URL: 'https://api.example.test',
  JWT_SECRET,
  EDITOR_TOKEN,
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'accounts@example.test',
  TRUSTED_PROXY_COUNT: '1',
};

test.each(Object.keys(environment))('requires %s', (name) => {
  expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(`${name} is required`);
});

test.each([
  ['JWT_SECRET', 'short'],
  ['DATABASE_URL', 'mysql://db.example.test'],
  ['PRICE_MONTHLY_MINOR', '3.99'],
  ['REDIRECT_URIS', 'auth'],
  ['PAYMENT_PROVIDER_SECRET', 'whsec_not base64'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(`${name}: `);
});

test('requires PAYMENT_PROVIDER_SECRET with PAYMENT_PROVIDER_URL', () => {
  expect(() =>
    parseConfig({ ...environment, PAYMENT_PROVIDER_URL: 'https://pay.example.test' }),
  ).toThrow('PAYMENT_PROVIDER_SECRET is required');
});

test("lists only the app's redirect URIs by default", () => {
  expect(parseConfig(environment).REDIRECT_URIS).toEqual([
    'hardhatready://auth',
    'hardhatready://billing',
  ]);
});

describe('starting the server without DATABASE_URL', () => {
  let errorOutput: string;
  let exitCode: number;
  beforeAll(async () => {
    const child = spawnNext(
      ['start', '--hostname', '127.0.0.1', '--port', '0'],
      { ...environment, DATABASE_URL: '' },
      'pipe',
    );
    [errorOutput, [exitCode]] = await Promise.all([text(child.stderr!), once(child, 'exit')]);
  });

  test('exits with code 1', () => {
    expect(exitCode).toBe(1);
  });

  test('names the variable', () => {
    expect(errorOutput).toContain('DATABASE_URL is required');
  });
});
