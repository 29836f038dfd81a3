import { createStore, type StoreApi } from 'zustand/vanilla';
import { FLAGS_KEY } from '@/storage/flagKeys';
import type { Loadable, StoreContext } from './storeContext';

export interface FlagState extends Loadable {
  /** Newest first. */
  questionIds: string[];
  toggle(questionId: string): void;
}

export function createFlagStore({ storage }: StoreContext): StoreApi<FlagState> {
  return createStore((set, get) => ({
    questionIds: [],
    async load() {
      set({ questionIds: (await storage.read(FLAGS_KEY)) ?? [] });
    },
    toggle(questionId) {
      const currentIds = get().questionIds;
      const questionIds = currentIds.includes(questionId)
        ? currentIds.filter((id) => id !== questionId)
        : [questionId, ...currentIds];
      set({ questionIds });
      storage.write(FLAGS_KEY, questionIds);
    },
  }));
}
