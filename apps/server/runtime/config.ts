import { APP_SCHEME, REDIRECT_PATHS } from '@hardhat-ready/api-contract';
import { z } from 'zod';

const secretSchema = z.string().min(32, 'must have at least 32 characters');
const priceSchema = z.coerce.number().int().positive().max(100_000_000);
const webUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    PUBLIC_URL: webUrlSchema,
    JWT_SECRET: secretSchema,
    EDITOR_TOKEN: secretSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.email('must be an email address'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
    REDIRECT_URIS: z
      .string()
      .transform((list) => list.split(',').map((uri) => uri.trim()))
      .pipe(z.array(z.url('must be a comma-separated list of URIs')))
      .default(Object.values(REDIRECT_PATHS).map((path) => `${APP_SCHEME}://${path}`)),
    PAYMENT_PROVIDER_URL: webUrlSchema.optional(),
    PAYMENT_PROVIDER_SECRET: z
      .string()
      .regex(/^whsec_/, 'must start with whsec_')
      .transform((secret) => secret.slice('whsec_'.length))
      .pipe(z.base64('must be base64 after whsec_').min(32, 'must encode at least 24 bytes'))
      .optional(),
    PRICE_CURRENCY: z
      .string()
      .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code')
      .default('GBP'),
    PRICE_MONTHLY_MINOR: priceSchema.default(399),
    PRICE_YEARLY_MINOR: priceSchema.default(999),
    PRICE_LIFETIME_MINOR: priceSchema.default(1499),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'fatal']).default('info'),
  })
  .refine((config) => !config.PAYMENT_PROVIDER_URL || config.PAYMENT_PROVIDER_SECRET, {
    path: ['PAYMENT_PROVIDER_SECRET'],
  });

export type Config = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or invalid variable. An empty value counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name}: ${issue.message}` : `${name} is required`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
