import type { PlanId } from '@hardhat-ready/api-contract';

export const PLAN_NAMES: Record<PlanId, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

const PERIOD_LABELS: Record<PlanId, string> = {
  monthly: 'a month',
  yearly: 'a year',
  lifetime: 'once',
};

/** Returns text such as "£3.99 a month". */
export function formatPlanPrice(price: {
  planId: PlanId;
  priceMinor: number;
  currency: string;
}): string {
  const format = new Intl.NumberFormat('en-GB', { style: 'currency', currency: price.currency });
  const minorUnitDigits = format.resolvedOptions().maximumFractionDigits ?? 2;
  return `${format.format(price.priceMinor / 10 ** minorUnitDigits)} ${PERIOD_LABELS[price.planId]}`;
}

export function formatDate(date: Date): string {
  return date.toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'Europe/London' });
}
