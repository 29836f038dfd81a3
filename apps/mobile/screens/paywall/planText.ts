import type { Plan } from '@hardhat-ready/api-contract';
import type { PlanId } from '@/domain/entitlement';
import { formatPrice } from '@/domain/format';

export const PLAN_TEXT: Record<PlanId, { name: string; terms: string; period: string }> = {
  monthly: { name: 'Monthly', terms: 'Renews monthly. Cancel any time', period: 'a month' },
  yearly: { name: 'Yearly', terms: 'Renews yearly. Cancel any time', period: 'a year' },
  lifetime: { name: 'Lifetime', terms: 'Pay once, keep it forever', period: 'once' },
};

/** Formats as "£3.99 a month". */
export function formatPlanPrice(plan: Plan): string {
  return `${formatPrice(plan.priceMinor, plan.currency)} ${PLAN_TEXT[plan.id].period}`;
}

export function describeRenewal(plan: Plan): string {
  return plan.id === 'lifetime'
    ? 'One payment. Nothing to renew or cancel.'
    : `Renews at ${formatPlanPrice(plan)} until you cancel. Cancel any time in Settings, under Account.`;
}
