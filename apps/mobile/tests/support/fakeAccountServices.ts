import { FakeAccountService } from '@/dev/fakes/FakeAccountService';
import { FakeBillingService } from '@/dev/fakes/FakeBillingService';

export function createFakeAccountServices(devSettings, clock) {
  return {
    account: new FakeAccountService(devSettings, clock),
    billing: new FakeBillingService(devSettings, clock),
  };
}
