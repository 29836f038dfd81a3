import type { Plan } from '@hardhat-ready/api-contract';
import type { Entitlement, PlanId } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/time';
import {
  BILLING_TIMEOUT_MS,
  BillingError,
  type BillingService,
} from '@/services/billing/BillingService';
import type { Clock } from '@/services/clock';
import type { DevSettingsStore } from '../devSettings';

const PLANS: Plan[] = [
  { id: 'monthly', priceMinor: 399, currency: 'GBP' },
  { id: 'yearly', priceMinor: 999, currency: 'GBP' },
  { id: 'lifetime', priceMinor: 1499, currency: 'GBP' },
];

const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const USER_ID = 'fake-user';

export function createFakeEntitlement(plan: PlanId | 'none' | 'expired', now: number): Entitlement {
  switch (plan) {
    case 'none':
      return { userId: USER_ID, plan, status: 'expired', expiresAt: null };
    case 'expired':
      return { userId: USER_ID, plan: 'monthly', status: 'expired', expiresAt: now - DAY_MS };
    case 'lifetime':
      return { userId: USER_ID, plan, status: 'active', expiresAt: null };
    default:
      return {
        userId: USER_ID,
        plan,
        status: 'active',
        expiresAt: now + PERIOD_DAYS[plan] * DAY_MS,
      };
  }
}

/** Gives the outcome that `billingResult` selects. Only a purchase is cancelled or refused. */
export class FakeBillingService implements BillingService {
  constructor(
    private readonly devSettings: DevSettingsStore,
    private readonly clock: Clock,
  ) {}

  async getPlans(): Promise<Plan[]> {
    if (this.devSettings.getState().billingResult === 'unavailable')
      throw new BillingError('unavailable');
    return PLANS;
  }

  async purchase(plan: PlanId): Promise<Entitlement> {
    await this.throwSelectedServerFailure();
    const { billingResult } = this.devSettings.getState();
    if (billingResult === 'cancelled' || billingResult === 'refused')
      throw new BillingError(billingResult);
    const isExpired = billingResult === 'expired';
    const fakeEntitlement = createFakeEntitlement(isExpired ? 'expired' : plan, this.clock.now());
    this.devSettings.setState({ fakeEntitlement });
    return fakeEntitlement;
  }

  async restore(): Promise<Entitlement> {
    const entitlement = await this.getEntitlement();
    if (!entitlement) throw new BillingError('signInRequired');
    const isExpired = this.devSettings.getState().billingResult === 'expired';
    return isExpired ? createFakeEntitlement('expired', this.clock.now()) : entitlement;
  }

  async getEntitlement(): Promise<Entitlement | null> {
    await this.throwSelectedServerFailure();
    return this.devSettings.getState().fakeEntitlement;
  }

  /** Acts as a user who cancels an active subscription, or resumes a cancelled one. */
  async manageSubscription(): Promise<void> {
    await this.throwSelectedServerFailure();
    const { fakeEntitlement } = this.devSettings.getState();
    if (!fakeEntitlement?.expiresAt || fakeEntitlement.status === 'expired') return;
    const status = fakeEntitlement.status === 'active' ? 'cancelledActive' : 'active';
    this.devSettings.setState({ fakeEntitlement: { ...fakeEntitlement, status } });
  }

  private async throwSelectedServerFailure(): Promise<void> {
    const { billingResult } = this.devSettings.getState();
    if (billingResult === 'unavailable') throw new BillingError('unavailable');
    if (billingResult !== 'slow') return;
    await new Promise((resolve) => setTimeout(resolve, BILLING_TIMEOUT_MS));
    throw new BillingError('timeout');
  }
}
