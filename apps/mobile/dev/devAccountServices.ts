import AsyncStorage from '@react-native-async-storage/async-storage';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import {
  createDeviceAccountServices,
  type AccountServices,
} from '@/services/account/accountServices';
import type { Clock } from '@/services/clock';
import type { DevSettingsStore } from './devSettings';
import { FakeAccountService } from './fakes/FakeAccountService';
import { FakeBillingService } from './fakes/FakeBillingService';

function createServerServices(serverUrl: string): AccountServices {
  if (Platform.OS !== 'web') return createDeviceAccountServices(serverUrl);
  // The browser preview opens pages in a popup, whose redirect loads the app and ends here.
  maybeCompleteAuthSession();
  // A browser has no secure storage.
  return createDeviceAccountServices(serverUrl, AsyncStorage);
}

/** Sends each call to the real server or to the fakes, as `billingBackend` selects. */
export function createDevAccountServices(
  devSettings: DevSettingsStore,
  serverUrl: string,
  clock: Clock,
): AccountServices {
  const backends = {
    server: createServerServices(serverUrl),
    fake: {
      account: new FakeAccountService(devSettings, clock),
      billing: new FakeBillingService(devSettings, clock),
    },
  };
  const getBackend = (): AccountServices => backends[devSettings.getState().billingBackend];

  return {
    account: {
      getEmail: () => getBackend().account.getEmail(),
      signIn: (theme) => getBackend().account.signIn(theme),
      signOut: () => getBackend().account.signOut(),
      deleteAccount: () => getBackend().account.deleteAccount(),
      subscribe(listener) {
        backends.server.account.subscribe(listener);
        devSettings.subscribe(listener);
      },
    },
    billing: {
      getPlans: () => getBackend().billing.getPlans(),
      purchase: (plan, theme) => getBackend().billing.purchase(plan, theme),
      restore: () => getBackend().billing.restore(),
      getEntitlement: () => getBackend().billing.getEntitlement(),
      manageSubscription: (theme) => getBackend().billing.manageSubscription(theme),
    },
  };
}
