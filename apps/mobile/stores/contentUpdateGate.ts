import type { StoreApi } from 'zustand/vanilla';
import type { MockState } from './mockStore';

/** Defers a change of the English content until no mock or study screen depends on it. */
export interface ContentUpdateGate {
  setStudyScreenOpen(isOpen: boolean): void;
  /** Runs `update` now if it is allowed, and otherwise as soon as it is. */
  runWhenAllowed(update: () => void): Promise<void>;
}

export function createContentUpdateGate(mock: StoreApi<MockState>): ContentUpdateGate {
  const waitingResolvers: (() => void)[] = [];
  let isStudyScreenOpen = false;

  function notifyWaiters(): void {
    for (const resolve of waitingResolvers.splice(0)) resolve();
  }

  mock.subscribe(notifyWaiters);
  return {
    setStudyScreenOpen(isOpen) {
      isStudyScreenOpen = isOpen;
      notifyWaiters();
    },
    async runWhenAllowed(update) {
      while (isStudyScreenOpen || mock.getState().session) {
        await new Promise<void>((resolve) => waitingResolvers.push(resolve));
      }
      update();
    },
  };
}
