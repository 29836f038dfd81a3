import type { PageTheme, Plan } from '@hardhat-ready/api-contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getActivePlan,
  NO_ENTITLEMENT,
  type Entitlement,
  type PlanId,
  type StoredEntitlement,
} from '@/domain/entitlement';
import { ENTITLEMENT_KEY } from '@/storage/entitlementKeys';
import { callOnline, type BillingResult } from './billingResult';
import type { Loadable, StoreContext } from './storeContext';

const CONFIRMATION_POLL_INTERVAL_MS = 2_000;
const CONFIRMATION_TIMEOUT_MS = 60_000;

/** A failed call leaves `entitlement` unchanged. */
export interface EntitlementState extends Loadable {
  entitlement: StoredEntitlement;
  /** Not null while a payment awaits the server's confirmation. `delayed` has stopped polling. */
  confirmation: 'polling' | 'delayed' | null;
  loadPlans(): Promise<BillingResult<Plan[]>>;
  /** The failure `pending` also starts `pollConfirmation`. */
  purchase(plan: PlanId, theme?: PageTheme): Promise<BillingResult<StoredEntitlement>>;
  restore(): Promise<BillingResult<StoredEntitlement>>;
  refresh(): Promise<void>;
  manageSubscription(theme?: PageTheme): Promise<BillingResult<void>>;
  /** Refreshes until a new plan is active, or until `CONFIRMATION_TIMEOUT_MS` has passed. */
  pollConfirmation(): Promise<void>;
  dismissConfirmation(): void;
  clear(): void;
}

export function createEntitlementStore(context: StoreContext): StoreApi<EntitlementState> {
  const { storage, services } = context;
  const { billing, clock, network } = services;
  // Replies arrive in any order: on Android the foreground check races the browser's result.
  // Each check is numbered, and a reply never replaces that of a later check.
  let checkCount = 0;
  let savedCheckNumber = 0;

  return createStore((set, get) => {
    function saveEntitlement(reply: Entitlement, checkNumber: number): StoredEntitlement {
      if (checkNumber < savedCheckNumber) return get().entitlement;
      savedCheckNumber = checkNumber;
      const now = clock.now();
      const entitlement = { ...reply, lastCheckedAt: now };
      const activePlan = getActivePlan(entitlement, now);
      const hasNewPlan =
        activePlan !== null && activePlan !== getActivePlan(get().entitlement, now);
      set({ entitlement, confirmation: hasNewPlan ? null : get().confirmation });
      storage.write(ENTITLEMENT_KEY, entitlement);
      return entitlement;
    }

    return {
      entitlement: NO_ENTITLEMENT,
      confirmation: null,

      async load() {
        set({ entitlement: (await storage.read(ENTITLEMENT_KEY)) ?? NO_ENTITLEMENT });
      },

      loadPlans: () => callOnline(network, () => billing.getPlans()),

      async purchase(plan, theme) {
        const result = await callOnline(network, async () => {
          const reply = await billing.purchase(plan, theme);
          return saveEntitlement(reply, ++checkCount);
        });
        const isPending = !result.isSuccess && result.failure === 'pending';
        if (isPending && getActivePlan(get().entitlement, clock.now()) !== plan) {
          void get().pollConfirmation();
        }
        return result;
      },

      restore() {
        const checkNumber = ++checkCount;
        return callOnline(network, async () =>
          saveEntitlement(await billing.restore(), checkNumber),
        );
      },

      async refresh() {
        const checkNumber = ++checkCount;
        const result = await callOnline(network, () => billing.getEntitlement());
        if (result.isSuccess && result.value) saveEntitlement(result.value, checkNumber);
      },

      manageSubscription: (theme) =>
        callOnline(network, async () => {
          await billing.manageSubscription(theme);
          await get().refresh();
        }),

      async pollConfirmation() {
        if (get().confirmation === 'polling') return;
        set({ confirmation: 'polling' });
        const deadline = clock.now() + CONFIRMATION_TIMEOUT_MS;
        while (get().confirmation === 'polling') {
          if (clock.now() >= deadline) {
            set({ confirmation: 'delayed' });
            return;
          }
          await get().refresh();
          await new Promise((resolve) => setTimeout(resolve, CONFIRMATION_POLL_INTERVAL_MS));
        }
      },

      dismissConfirmation: () => set({ confirmation: null }),

      clear() {
        savedCheckNumber = ++checkCount;
        set({ entitlement: NO_ENTITLEMENT, confirmation: null });
        storage.write(ENTITLEMENT_KEY, null);
      },
    };
  });
}
