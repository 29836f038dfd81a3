import { randomUUID } from 'node:crypto';
import { pageThemeSchema, planIdSchema } from '@hardhat-ready/api-contract';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';

export const renewalChangeSchema = z.enum(['cancel', 'resume']);

/** The server posts these to PAYMENT_PROVIDER_URL. */
export const providerCommandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('checkout'),
    purchaseId: z.uuid(),
    userId: z.uuid(),
    email: z.string(),
    planId: planIdSchema,
    priceMinor: z.int(),
    currency: z.string(),
    returnUri: z.string(),
    theme: pageThemeSchema.optional(),
  }),
  z.object({ type: renewalChangeSchema, purchaseId: z.uuid() }),
]);

export const providerCheckoutResponseSchema = z.object({ url: z.url({ protocol: /^https?$/ }) });

/** The provider posts these to /billing/events. Each holds the purchase's whole state. */
export const purchaseEventSchema = z
  .object({
    purchaseId: z.uuid(),
    userId: z.uuid(),
    planId: planIdSchema,
    sequence: z.int().positive(),
    status: z.enum(['active', 'cancelled', 'expired', 'refunded']),
    expiresAt: z.iso.datetime({ offset: true }).nullable(),
  })
  .refine((event) => (event.planId === 'lifetime') === (event.expiresAt === null), {
    path: ['expiresAt'],
    message: 'expiresAt must be null for the lifetime plan and a time for a subscription',
  })
  .refine((event) => event.planId !== 'lifetime' || ['active', 'refunded'].includes(event.status), {
    path: ['status'],
    message: 'status must be active or refunded for the lifetime plan',
  });

export type RenewalChange = z.infer<typeof renewalChangeSchema>;
export type ProviderCommand = z.infer<typeof providerCommandSchema>;
export type CheckoutCommand = Extract<ProviderCommand, { type: 'checkout' }>;
export type PurchaseEvent = z.infer<typeof purchaseEventSchema>;

// Shorter than the app's 15 s timeout, so that the app receives the server's error.
const REQUEST_TIMEOUT_MS = 10_000;

/** Posts `message` with a Standard Webhooks signature. */
export function postSignedMessage(
  url: string,
  secret: string,
  message: ProviderCommand | PurchaseEvent,
): Promise<Response> {
  const body = JSON.stringify(message);
  const messageId = randomUUID();
  const sentAt = new Date();
  return fetch(url, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
    },
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

export function hasValidSignature(
  secret: string,
  body: Uint8Array,
  headers: Record<string, string>,
): boolean {
  try {
    new Webhook(secret).verify(body, headers, { jsonParse: false });
    return true;
  } catch (error) {
    if (error instanceof WebhookVerificationError) return false;
    throw error;
  }
}
