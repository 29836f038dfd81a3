import type { Services } from '@/services/Services';
import type { AppStorage } from '@/storage/AppStorage';

export interface StoreContext {
  services: Services;
  storage: AppStorage;
}

export interface Loadable {
  /** Replaces the store's state with what is stored. */
  load(): Promise<void>;
}
