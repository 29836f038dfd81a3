import type { BillingService } from '../billing/BillingService';
import { ServerBillingService } from '../billing/ServerBillingService';
import type { AccountService } from './AccountService';
import { deviceAuthBrowser, type AuthBrowser } from './authBrowser';
import { OAuthClient } from './OAuthClient';
import { deviceSecureStorage, type SecureStorage } from './secureStorage';
import { ServerAccountService } from './ServerAccountService';
import { SessionStorage } from './SessionStorage';

export interface AccountServices {
  account: AccountService;
  billing: BillingService;
}

export function createDeviceAccountServices(
  apiBaseUrl: string,
  secureStorage: SecureStorage = deviceSecureStorage,
  browser: AuthBrowser = deviceAuthBrowser,
): AccountServices {
  const account = new ServerAccountService(
    apiBaseUrl,
    new OAuthClient(apiBaseUrl, browser),
    new SessionStorage(secureStorage),
  );
  return { account, billing: new ServerBillingService(apiBaseUrl, account, browser) };
}
