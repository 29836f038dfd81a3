import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateToken } from '../auth/opaqueTokens';
import { SERVER_DIRECTORY } from './paths';

const SECRETS_PATH = path.join(SERVER_DIRECTORY, 'dev/secrets.json');

export type Secrets = Record<'JWT_SECRET' | 'EDITOR_TOKEN' | 'PAYMENT_PROVIDER_SECRET', string>;

export function generateSecrets(): Secrets {
  return {
    JWT_SECRET: generateToken(),
    EDITOR_TOKEN: generateToken(),
    PAYMENT_PROVIDER_SECRET: `whsec_${randomBytes(32).toString('base64')}`,
  };
}

/** Generates the git-ignored dev/secrets.json on first use, so that sessions survive a restart. */
export function loadSecrets(): Secrets {
  if (!existsSync(SECRETS_PATH)) {
    writeFileSync(SECRETS_PATH, `${JSON.stringify(generateSecrets(), null, 2)}\n`, { mode: 0o600 });
  }
  return JSON.parse(readFileSync(SECRETS_PATH, 'utf8')) as Secrets;
}
