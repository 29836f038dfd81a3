import type { Plan } from '@hardhat-ready/api-contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  NO_ENTITLEMENT,
  type Entitlement,
  type PlanId,
  type StoredEntitlement,
} from '@/domain/entitlement';
import { BillingError, type BillingFailure } from '@/services/billing/BillingService';
import { ENTITLEMENT_KEY } from '@/storage/entitlementKeys';
import type { Loadable, StoreContext } from './storeContext';

export type BillingResult<Value> =
  { isSuccess: true; value: Value } | { isSuccess: false; failure: BillingFailure };

/** A failed call leaves `entitlement` unchanged. */
export interface EntitlementState extends Loadable {
  entitlement: StoredEntitlement;
  loadPlans(): Promise<BillingResult<Plan[]>>;
  purchase(plan: PlanId): Promise<BillingResult<StoredEntitlement>>;
  restore(): Promise<BillingResult<StoredEntitlement>>;
  refresh(): Promise<void>;
  manageSubscription(): Promise<BillingResult<void>>;
}

export function createEntitlementStore(context: StoreContext): StoreApi<EntitlementState> {
  const { storage, services } = context;
  const { billing, clock, network } = services;

  async function callBilling<Value>(call: () => Promise<Value>): Promise<BillingResult<Value>> {
    try {
      if (!(await network.isOnline())) return { isSuccess: false, failure: 'offline' };
      return { isSuccess: true, value: await call() };
    } catch (error) {
      const failure = error instanceof BillingError ? error.failure : 'refused';
      return { isSuccess: false, failure };
    }
  }

  return createStore((set, get) => {
    function saveEntitlement(checkedEntitlement: Entitlement): StoredEntitlement {
      const entitlement = { ...checkedEntitlement, lastCheckedAt: clock.now() };
      set({ entitlement });
      storage.write(ENTITLEMENT_KEY, entitlement);
      return entitlement;
    }

    return {
      entitlement: NO_ENTITLEMENT,

      async load() {
        set({ entitlement: (await storage.read(ENTITLEMENT_KEY)) ?? NO_ENTITLEMENT });
      },

      loadPlans: () => callBilling(() => billing.getPlans()),

      purchase: (plan) => callBilling(async () => saveEntitlement(await billing.purchase(plan))),

      restore: () => callBilling(async () => saveEntitlement(await billing.restore())),

      async refresh() {
        const entitlementAtStart = get().entitlement;
        const result = await callBilling(() => billing.getEntitlement());
        // A purchase that completed during the request is newer than its reply.
        const isSuperseded = get().entitlement !== entitlementAtStart;
        if (result.isSuccess && result.value && !isSuperseded) saveEntitlement(result.value);
      },

      manageSubscription: () =>
        callBilling(async () => {
          await billing.manageSubscription();
          await get().refresh();
        }),
    };
  });
}
