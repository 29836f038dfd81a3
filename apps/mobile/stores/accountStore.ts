import type { PageTheme } from '@hardhat-ready/api-contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredEntitlement } from '@/domain/entitlement';
import { callOnline, captureResult, type BillingResult } from './billingResult';
import type { EntitlementState } from './entitlementStore';
import type { Loadable, StoreContext } from './storeContext';

export interface AccountState extends Loadable {
  /** Null when nobody is signed in. A session that ends by itself leaves the entitlement. */
  email: string | null;
  /** Signs in, then restores the account's purchases. */
  signIn(theme?: PageTheme): Promise<BillingResult<StoredEntitlement>>;
  /** Signs in first when there is no session. */
  restorePurchases(theme?: PageTheme): Promise<BillingResult<StoredEntitlement>>;
  signOut(): Promise<BillingResult<void>>;
  deleteAccount(): Promise<BillingResult<void>>;
}

export function createAccountStore(
  { services }: StoreContext,
  entitlement: StoreApi<EntitlementState>,
): StoreApi<AccountState> {
  const { account, network } = services;
  const { restore, clear } = entitlement.getState();

  const store = createStore<AccountState>((set, get) => ({
    email: null,

    async load() {
      set({ email: await account.getEmail() });
    },

    async signIn(theme) {
      const result = await callOnline(network, () => account.signIn(theme));
      return result.isSuccess ? restore() : result;
    },

    async restorePurchases(theme) {
      const result = await restore();
      const needsSignIn = !result.isSuccess && result.failure === 'signInRequired';
      return needsSignIn ? get().signIn(theme) : result;
    },

    signOut: () => captureResult(() => account.signOut().then(clear)),

    deleteAccount: () => callOnline(network, () => account.deleteAccount().then(clear)),
  }));

  account.subscribe(() => void store.getState().load());
  return store;
}
