import { z } from 'zod';

export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  cross_site_request: 403,
  not_found: 404,
  version_conflict: 409,
  lifetime_owned: 409,
  already_subscribed: 409,
  payment_pending: 409,
  payload_too_large: 413,
  invalid_pack: 422,
  invalid_event: 422,
  rate_limited: 429,
  internal_error: 500,
  provider_failed: 502,
  purchases_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const packFaultSchema = z.object({
  itemId: z.string(),
  field: z.string(),
  message: z.string(),
});

export const errorResponseSchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  /** For developers and editors. The app has its own wording. */
  message: z.string(),
  /** Present when `error` is `invalid_pack`. */
  faults: z.array(packFaultSchema).optional(),
});

export type PackFault = z.infer<typeof packFaultSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
