import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StatusState {
  loadState: 'loading' | 'ready' | 'failed';
  hasUnsavedWrites: boolean;
  hasUnreadableValue: boolean;
  dismissUnreadableValue(): void;
}

export function createStatusStore(): StoreApi<StatusState> {
  return createStore((set) => ({
    loadState: 'loading',
    hasUnsavedWrites: false,
    hasUnreadableValue: false,
    dismissUnreadableValue: () => set({ hasUnreadableValue: false }),
  }));
}
