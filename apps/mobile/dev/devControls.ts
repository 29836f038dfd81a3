import type { PlanId } from '@/domain/entitlement';
import type { Services } from '@/services/Services';
import type { Stores } from '@/stores/createStores';
import type { DevSettingsStore } from './devSettings';
import { createFakeEntitlement } from './fakes/FakeBillingService';
import { createSampleHistory, type SampleHistorySize } from './sampleHistory';

/** The actions behind the developer menu. Tests call them too. */
export interface DevControls {
  devSettings: DevSettingsStore;
  services: Services;
  stores: Stores;
  moveClock(offsetMs: number): void;
  /** Switches to the fake billing service, which then reports `plan`. */
  setEntitlement(plan: PlanId | 'none' | 'expired'): Promise<void>;
  loadSampleHistory(size: SampleHistorySize): Promise<void>;
}

export function createDevControls(
  devSettings: DevSettingsStore,
  services: Services,
  stores: Stores,
): DevControls {
  return {
    devSettings,
    services,
    stores,
    moveClock(offsetMs) {
      devSettings.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + offsetMs }));
      stores.time.getState().refresh();
      stores.mock.getState().updateTimer();
    },
    async setEntitlement(plan) {
      const fakeEntitlement = createFakeEntitlement(plan, services.clock.now());
      devSettings.setState({
        fakeEntitlement,
        billingBackend: 'fake',
        billingResult: 'success',
        isOffline: false,
      });
      await stores.entitlement.getState().refresh();
    },
    loadSampleHistory: (size) =>
      stores.replaceProgress(
        createSampleHistory(stores.content.getState().library, services.clock, size),
      ),
  };
}
