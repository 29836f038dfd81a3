import { BillingError, type BillingService } from './BillingService';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('unavailable');
}

export const unavailableBillingService: BillingService = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => null,
  manageSubscription: rejectAsUnavailable,
};
