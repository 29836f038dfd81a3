import { z } from 'zod';
import { pageThemeSchema } from './account';

export const planIdSchema = z.enum(['monthly', 'yearly', 'lifetime']);

export const planSchema = z.object({
  id: planIdSchema,
  /** Price in the currency's minor unit: 399 is £3.99. */
  priceMinor: z.int().positive(),
  /** ISO 4217 code. */
  currency: z.string().length(3),
});

export const plansResponseSchema = z.object({
  plans: z.array(planSchema),
  /** False when the server has no payment provider. */
  isPurchaseAvailable: z.boolean(),
});

export const entitlementResponseSchema = z.object({
  userId: z.string(),
  plan: z.enum(['none', ...planIdSchema.options]),
  status: z.enum(['active', 'cancelledActive', 'expired']),
  /** Null for the plans `none` and `lifetime`. */
  expiresAt: z.iso.datetime().nullable(),
});

export const checkoutRequestSchema = z.object({
  planId: planIdSchema,
  returnUri: z.string(),
  theme: pageThemeSchema.optional(),
});

export const checkoutResponseSchema = z.object({ checkoutId: z.string(), url: z.url() });

/** The `result` query parameter on `returnUri`. It selects a message and grants nothing. */
export const checkoutResultSchema = z.enum(['paid', 'cancelled', 'refused']);

export const checkoutStatusResponseSchema = z.object({
  checkoutId: z.string(),
  /** `pending` until the provider's first event for this checkout arrives. */
  status: z.enum(['pending', 'confirmed']),
});

export const managementLinkRequestSchema = z.object({
  returnUri: z.string(),
  theme: pageThemeSchema.optional(),
});

export const managementLinkResponseSchema = z.object({ url: z.url() });

export type PlanId = z.infer<typeof planIdSchema>;
export type Plan = z.infer<typeof planSchema>;
export type PlansResponse = z.infer<typeof plansResponseSchema>;
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;
export type CheckoutResponse = z.infer<typeof checkoutResponseSchema>;
export type CheckoutResult = z.infer<typeof checkoutResultSchema>;
export type CheckoutStatusResponse = z.infer<typeof checkoutStatusResponseSchema>;
export type ManagementLinkRequest = z.infer<typeof managementLinkRequestSchema>;
export type ManagementLinkResponse = z.infer<typeof managementLinkResponseSchema>;
