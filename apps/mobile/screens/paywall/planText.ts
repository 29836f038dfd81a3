import type { PlanId } from '@/domain/entitlement';

export const PLAN_TEXT: Record<PlanId, { name: string; terms: string; period: string }> = {
  monthly: { name: 'Monthly', terms: 'Renews monthly. Cancel any time', period: 'a month' },
  yearly: { name: 'Yearly', terms: 'Renews yearly. Cancel any time', period: 'a year' },
  lifetime: { name: 'Lifetime', terms: 'Pay once, keep it for good', period: 'once' },
};
