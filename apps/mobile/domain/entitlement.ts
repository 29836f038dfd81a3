import { DAY_MS } from './time';

export const OFFLINE_TRUST_DAYS = 7;
const OFFLINE_NOTICE_START_DAYS = 5;

export type PlanId = 'monthly' | 'yearly' | 'lifetime';

/** What a billing check reports. */
export interface Entitlement {
  userId: string | null;
  plan: PlanId | 'none';
  status: 'active' | 'cancelledActive' | 'expired';
  expiresAt: number | null;
}

export interface StoredEntitlement extends Entitlement {
  lastCheckedAt: number;
}

export const NO_ENTITLEMENT: StoredEntitlement = {
  userId: null,
  plan: 'none',
  status: 'expired',
  expiresAt: null,
  lastCheckedAt: 0,
};

function isSubscriptionCurrent(entitlement: StoredEntitlement, now: number): boolean {
  const { plan, status, expiresAt } = entitlement;
  return plan !== 'none' && status !== 'expired' && expiresAt !== null && expiresAt > now;
}

function getUncheckedDays(entitlement: StoredEntitlement, now: number): number {
  return (now - entitlement.lastCheckedAt) / DAY_MS;
}

export function hasPremiumAccess(entitlement: StoredEntitlement, now: number): boolean {
  if (entitlement.plan === 'lifetime') return true;
  return (
    isSubscriptionCurrent(entitlement, now) &&
    getUncheckedDays(entitlement, now) <= OFFLINE_TRUST_DAYS
  );
}

/**
 * Returns the days until a current subscription must be checked online, rounded up, or 0 when the
 * check is overdue. Returns null when no notice is due.
 */
export function getDaysUntilCheck(entitlement: StoredEntitlement, now: number): number | null {
  if (entitlement.plan === 'lifetime' || !isSubscriptionCurrent(entitlement, now)) return null;
  const uncheckedDays = getUncheckedDays(entitlement, now);
  if (uncheckedDays < OFFLINE_NOTICE_START_DAYS) return null;
  if (uncheckedDays > OFFLINE_TRUST_DAYS) return 0;
  return Math.max(1, Math.ceil(OFFLINE_TRUST_DAYS - uncheckedDays));
}

/** Applies to topics, mock exams and chapters. */
export function isUnlocked(item: { isFree: boolean }, isPremium: boolean): boolean {
  return item.isFree || isPremium;
}
