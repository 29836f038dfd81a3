import type { Plan } from '@hardhat-ready/api-contract';
import type { Entitlement, PlanId } from '@/domain/entitlement';

export const BILLING_TIMEOUT_MS = 15_000;

export type BillingFailure = 'offline' | 'unavailable' | 'cancelled' | 'refused' | 'timeout';

export class BillingError extends Error {
  constructor(readonly failure: BillingFailure) {
    super(`Billing call failed: ${failure}`);
  }
}

/** Every method rejects with a `BillingError` on an expected failure. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Resolves to null when nobody is signed in, so that no check was made. */
  getEntitlement(): Promise<Entitlement | null>;
  manageSubscription(): Promise<void>;
}
