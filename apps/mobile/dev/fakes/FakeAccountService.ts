import { TEST_LOGIN } from '@hardhat-ready/api-contract/dev';
import type { Entitlement } from '@/domain/entitlement';
import type { AccountService } from '@/services/account/AccountService';
import type { Clock } from '@/services/clock';
import type { DevSettingsStore } from '../devSettings';
import { createFakeEntitlement } from './FakeBillingService';

/** Signs in with no browser. The user is signed in while `fakeEntitlement` is not null. */
export class FakeAccountService implements AccountService {
  private entitlementAtSignOut: Entitlement | null = null;

  constructor(
    private readonly devSettings: DevSettingsStore,
    private readonly clock: Clock,
  ) {}

  async getEmail(): Promise<string | null> {
    return this.devSettings.getState().fakeEntitlement && TEST_LOGIN.email;
  }

  subscribe(listener: () => void): void {
    this.devSettings.subscribe((state, previous) => {
      if (state.fakeEntitlement !== previous.fakeEntitlement) listener();
    });
  }

  async signIn(): Promise<void> {
    this.devSettings.setState({
      fakeEntitlement: this.entitlementAtSignOut ?? createFakeEntitlement('none', this.clock.now()),
    });
  }

  async signOut(): Promise<void> {
    this.entitlementAtSignOut = this.devSettings.getState().fakeEntitlement;
    this.devSettings.setState({ fakeEntitlement: null });
  }

  async deleteAccount(): Promise<void> {
    this.entitlementAtSignOut = null;
    this.devSettings.setState({ fakeEntitlement: null });
  }
}
