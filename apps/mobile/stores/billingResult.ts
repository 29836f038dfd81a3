import { BillingError, type BillingFailure } from '@/services/billing/BillingService';
import type { NetworkMonitor } from '@/services/network';

export type BillingResult<Value> =
  { isSuccess: true; value: Value } | { isSuccess: false; failure: BillingFailure };

/** Never rejects: an error of `call` becomes a failed result. */
export async function captureResult<Value>(
  call: () => Promise<Value>,
): Promise<BillingResult<Value>> {
  try {
    return { isSuccess: true, value: await call() };
  } catch (error) {
    const failure = error instanceof BillingError ? error.failure : 'unexpected';
    return { isSuccess: false, failure };
  }
}

/** As `captureResult`, but fails without running `call` when the phone is offline. */
export function callOnline<Value>(
  network: NetworkMonitor,
  call: () => Promise<Value>,
): Promise<BillingResult<Value>> {
  return captureResult(async () => {
    if (!(await network.isOnline())) throw new BillingError('offline');
    return call();
  });
}
