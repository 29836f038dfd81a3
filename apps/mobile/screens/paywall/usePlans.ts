import type { Plan } from '@hardhat-ready/api-contract';
import { useCallback, useEffect, useState } from 'react';
import { useServices, useStores } from '@/contexts/AppContext';
import type { BillingFailure } from '@/services/billing/BillingService';
import type { BillingResult } from '@/stores/billingResult';

export interface PlansRequest {
  /** Empty while loading and after a failure. */
  plans: Plan[];
  isLoading: boolean;
  failure: BillingFailure | null;
  retry(): void;
}

/** Loads the prices. A failed request is repeated when the connection returns. */
export function usePlans(): PlansRequest {
  const { network } = useServices();
  const { loadPlans } = useStores().entitlement.getState();
  const [result, setResult] = useState<BillingResult<Plan[]> | null>(null);
  const isLoading = result === null;
  const failure = result?.isSuccess === false ? result.failure : null;
  const retry = useCallback(() => setResult(null), []);

  useEffect(() => {
    if (isLoading) void loadPlans().then(setResult);
  }, [isLoading, loadPlans]);

  useEffect(() => {
    if (failure) return network.subscribe((isOnline) => isOnline && retry());
  }, [failure, network, retry]);

  return { plans: result?.isSuccess ? result.value : [], isLoading, failure, retry };
}
