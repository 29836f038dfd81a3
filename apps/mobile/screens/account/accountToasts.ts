import type { StoredEntitlement } from '@/domain/entitlement';
import { showToast } from '@/services/feedback';
import type { BillingResult } from '@/stores/billingResult';
import { getOutcome, OUTCOME_TEXT, type Outcome } from './outcomes';

export function showOutcomeToast(outcome: Outcome): void {
  const { tone, message } = OUTCOME_TEXT[outcome];
  showToast(tone === 'primary' ? 'info' : 'error', message);
}

export function showRestoreToast(result: BillingResult<StoredEntitlement>): void {
  const outcome = getOutcome(result);
  if (outcome) showOutcomeToast(outcome);
  else showToast('success', 'Premium is on');
}
