import type { PageTheme, Plan } from '@hardhat-ready/api-contract';
import type { Entitlement, PlanId } from '@/domain/entitlement';

export const BILLING_TIMEOUT_MS = 15_000;

export type BillingFailure =
  | 'offline'
  | 'timeout'
  /** The server has no payment provider. */
  | 'unavailable'
  /** There is no session: it has ended, or the sign-in page was closed. */
  | 'signInRequired'
  /** The user cancelled on the payment page. */
  | 'cancelled'
  /** The payment page was closed with no result, so a payment is unlikely but possible. */
  | 'dismissed'
  | 'refused'
  /** A payment was made, and the server has not confirmed it yet. */
  | 'pending'
  | 'rateLimited'
  | 'unexpected';

export class BillingError extends Error {
  constructor(readonly failure: BillingFailure) {
    super(`Billing call failed: ${failure}`);
  }
}

/**
 * Every method rejects with a `BillingError` on an expected failure. `theme` applies to the web
 * page that a method opens.
 */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** Resolves without a charge when the account's plan already covers `plan`. */
  purchase(plan: PlanId, theme?: PageTheme): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Resolves to null when nobody is signed in, so that no check was made. */
  getEntitlement(): Promise<Entitlement | null>;
  manageSubscription(theme?: PageTheme): Promise<void>;
}
