import type { Purchase } from '../db/schema';
import { FormError } from '../http/formErrors';
import type { FormSubmission } from '../http/formRoute';
import { buildUrl, PAGE_PATHS } from '../http/pages';
import { grantsAccess, isRenewing } from './entitlement';
import { findSubscriptionAccess } from './management';
import type { RenewalChange } from './protocol';
import { requestRenewalChange } from './provider';

/** A subscription whose renewal payment is overdue grants no access but can still be cancelled. */
export function getAvailableChange(purchase: Purchase): RenewalChange | undefined {
  if (isRenewing(purchase)) return 'cancel';
  return purchase.status === 'cancelled' && grantsAccess(purchase) ? 'resume' : undefined;
}

export async function submitRenewalChange({ fields }: FormSubmission): Promise<string> {
  const access = await findSubscriptionAccess();
  if (!access) throw new FormError('invalidLink');

  const { purchase } = access;
  const change = purchase && getAvailableChange(purchase);
  // A stale page or a repeated post asks for a change that no longer applies.
  if (!purchase || !change || change !== fields.change) return PAGE_PATHS.subscription;

  await requestRenewalChange(change, purchase.id);
  return buildUrl(PAGE_PATHS.subscription, { requested: change });
}
