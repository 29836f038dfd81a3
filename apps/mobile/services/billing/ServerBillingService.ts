import {
  API_PATHS,
  checkoutResponseSchema,
  checkoutResultSchema,
  checkoutStatusResponseSchema,
  entitlementResponseSchema,
  getCheckoutPath,
  managementLinkResponseSchema,
  plansResponseSchema,
  REDIRECT_PATHS,
  type CheckoutRequest,
  type CheckoutResponse,
  type CheckoutResult,
  type PageTheme,
  type Plan,
} from '@hardhat-ready/api-contract';
import type { Entitlement, PlanId } from '@/domain/entitlement';
import { hasErrorCode, requestApi } from '../account/apiRequest';
import type { AuthBrowser } from '../account/authBrowser';
import type { ServerAccountService } from '../account/ServerAccountService';
import { BillingError, type BillingService } from './BillingService';

function parseCheckoutResult(redirectUrl: string | null): CheckoutResult | undefined {
  if (!redirectUrl) return undefined;
  return checkoutResultSchema.safeParse(new URL(redirectUrl).searchParams.get('result')).data;
}

export class ServerBillingService implements BillingService {
  constructor(
    private readonly apiBaseUrl: string,
    private readonly account: ServerAccountService,
    private readonly browser: AuthBrowser,
  ) {}

  async getPlans(): Promise<Plan[]> {
    const { plans, isPurchaseAvailable } = plansResponseSchema.parse(
      await requestApi(this.apiBaseUrl + API_PATHS.plans),
    );
    if (!isPurchaseAvailable) throw new BillingError('unavailable');
    return plans;
  }

  async purchase(planId: PlanId, theme?: PageTheme): Promise<Entitlement> {
    const returnUri = this.browser.createRedirectUri(REDIRECT_PATHS.billing);
    const checkout = await this.createCheckout({ planId, returnUri, theme });
    if (!checkout) return this.restore();

    const result = parseCheckoutResult(await this.browser.openPage(checkout.url, returnUri));
    if (result === 'cancelled' || result === 'refused') throw new BillingError(result);
    try {
      return await this.readConfirmedEntitlement(checkout.checkoutId);
    } catch (error) {
      // After a payment, no failure may invite the user to pay again.
      throw result === 'paid' ? new BillingError('pending') : error;
    }
  }

  async restore(): Promise<Entitlement> {
    const { expiresAt, ...entitlement } = entitlementResponseSchema.parse(
      await this.account.requestAsUser(API_PATHS.entitlement),
    );
    return { ...entitlement, expiresAt: expiresAt === null ? null : Date.parse(expiresAt) };
  }

  async getEntitlement(): Promise<Entitlement | null> {
    return (await this.account.getEmail()) === null ? null : this.restore();
  }

  async manageSubscription(theme?: PageTheme): Promise<void> {
    const returnUri = this.browser.createRedirectUri(REDIRECT_PATHS.billing);
    const { url } = managementLinkResponseSchema.parse(
      await this.account.requestAsUser(API_PATHS.managementLinks, {
        method: 'POST',
        body: { returnUri, theme },
      }),
    );
    await this.browser.openPage(url, returnUri);
  }

  /** Resolves to null when the account's plan already covers `body.planId`. */
  private async createCheckout(body: CheckoutRequest): Promise<CheckoutResponse | null> {
    try {
      return checkoutResponseSchema.parse(
        await this.account.requestAsUser(API_PATHS.checkouts, { method: 'POST', body }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'lifetime_owned', 'already_subscribed')) return null;
      throw error;
    }
  }

  private async readConfirmedEntitlement(checkoutId: string): Promise<Entitlement> {
    const { status } = checkoutStatusResponseSchema.parse(
      await this.account.requestAsUser(getCheckoutPath(checkoutId)),
    );
    if (status !== 'confirmed') throw new BillingError('dismissed');
    return this.restore();
  }
}
