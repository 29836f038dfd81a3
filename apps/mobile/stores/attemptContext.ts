import type { StoreApi } from 'zustand/vanilla';
import type { FlagState } from './flagStore';
import type { HistoryState } from './historyStore';
import type { StoreContext } from './storeContext';

/** What the practice and mock stores depend on. `history` must load before they do. */
export interface AttemptContext extends StoreContext {
  history: StoreApi<HistoryState>;
  flags: StoreApi<FlagState>;
}
