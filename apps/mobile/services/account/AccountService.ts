import type { PageTheme } from '@hardhat-ready/api-contract';

/** `signIn` and `deleteAccount` reject with a `BillingError` on an expected failure. */
export interface AccountService {
  /** Resolves to null when nobody is signed in. It makes no request. */
  getEmail(): Promise<string | null>;
  /** Calls `listener` when the result of `getEmail` may have changed. */
  subscribe(listener: () => void): void;
  signIn(theme?: PageTheme): Promise<void>;
  /** Works offline. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}
