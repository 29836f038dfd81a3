import { DAY_MS } from './time';

const OFFLINE_TRUST_DAYS = 7;
const OFFLINE_NOTICE_START_DAYS = 5;
/** How far the clock may be set back before `lastCheckedAt`, so that a correction locks nothing. */
const CLOCK_TOLERANCE_DAYS = 1;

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

/** `unchecked` is a subscription that is locked only until the server confirms it. */
export type PlanState = 'free' | 'lifetime' | 'renewing' | 'cancelled' | 'unchecked' | 'expired';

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

function isCheckOverdue(entitlement: StoredEntitlement, now: number): boolean {
  const uncheckedDays = getUncheckedDays(entitlement, now);
  return uncheckedDays > OFFLINE_TRUST_DAYS || uncheckedDays < -CLOCK_TOLERANCE_DAYS;
}

export function hasPremiumAccess(entitlement: StoredEntitlement, now: number): boolean {
  if (entitlement.plan === 'lifetime') return true;
  return isSubscriptionCurrent(entitlement, now) && !isCheckOverdue(entitlement, now);
}

/** Returns the plan that gives premium access at `now`, or null. */
export function getActivePlan(entitlement: StoredEntitlement, now: number): PlanId | null {
  const { plan } = entitlement;
  return plan !== 'none' && hasPremiumAccess(entitlement, now) ? plan : null;
}

export function getPlanState(entitlement: StoredEntitlement, now: number): PlanState {
  const { plan, status } = entitlement;
  if (plan === 'none') return 'free';
  if (plan === 'lifetime') return 'lifetime';
  if (hasPremiumAccess(entitlement, now)) return status === 'active' ? 'renewing' : 'cancelled';
  // An active subscription past `expiresAt` may have renewed since the last check.
  return status === 'active' || isSubscriptionCurrent(entitlement, now) ? 'unchecked' : 'expired';
}

/**
 * Returns the days until a subscription must be checked online, rounded up, or 0 when the check is
 * overdue. Returns null when no notice is due.
 */
export function getDaysUntilCheck(entitlement: StoredEntitlement, now: number): number | null {
  if (getPlanState(entitlement, now) === 'unchecked') return 0;
  if (entitlement.plan === 'lifetime' || !isSubscriptionCurrent(entitlement, now)) return null;
  const uncheckedDays = getUncheckedDays(entitlement, now);
  if (uncheckedDays < OFFLINE_NOTICE_START_DAYS) return null;
  return Math.max(1, Math.ceil(OFFLINE_TRUST_DAYS - uncheckedDays));
}

/** Applies to topics, mock exams and chapters. */
export function isUnlocked(item: { isFree: boolean }, isPremium: boolean): boolean {
  return item.isFree || isPremium;
}

/** True for a plan that has not ended, even if it is waiting for a check. */
export function isPlanOwned(planState: PlanState): boolean {
  return planState !== 'free' && planState !== 'expired';
}

export function canSwitchToLifetime(planState: PlanState): boolean {
  return planState === 'renewing' || planState === 'cancelled';
}
