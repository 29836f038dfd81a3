import {
  planIdSchema,
  type Plan,
  type PlanId,
  type PlansResponse,
} from '@hardhat-ready/api-contract';
import { getServices } from '../runtime/services';

export function getPlan(id: PlanId): Plan {
  const { config } = getServices();
  const prices = {
    monthly: config.PRICE_MONTHLY_MINOR,
    yearly: config.PRICE_YEARLY_MINOR,
    lifetime: config.PRICE_LIFETIME_MINOR,
  };
  return { id, priceMinor: prices[id], currency: config.PRICE_CURRENCY };
}

export function listPlans(): PlansResponse {
  return {
    plans: planIdSchema.options.map(getPlan),
    isPurchaseAvailable: Boolean(getServices().config.PAYMENT_PROVIDER_URL),
  };
}
