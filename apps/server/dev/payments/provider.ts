import retry from 'p-retry';
import {
  postSignedMessage,
  type CheckoutCommand,
  type ProviderCommand,
  type PurchaseEvent,
} from '../../billing/protocol';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** The provider's side of the protocol in docs/billing.md. It holds its state in memory. */
export class PaymentProviderStandIn {
  /** Unpaid checkouts by `purchaseId`. */
  readonly openCheckouts = new Map<string, CheckoutCommand>();
  /** The latest state of each paid purchase, by `purchaseId`. */
  readonly purchases = new Map<string, PurchaseEvent>();
  /** While true, every command is answered with 503. */
  isUnavailable = false;

  private readonly unacknowledgedIds = new Set<string>();

  constructor(
    readonly secret: string,
    private readonly eventsUrl: string,
  ) {}

  /** Returns the HTTP status of the reply. */
  async handleCommand(command: ProviderCommand): Promise<number> {
    if (this.isUnavailable) return 503;
    if (command.type === 'checkout') return this.openCheckout(command);
    const purchase = this.purchases.get(command.purchaseId);
    if (!purchase) return 404;
    if (purchase.status === 'expired' || purchase.status === 'refunded') return 200;
    await this.updatePurchase(command.purchaseId, {
      status: command.type === 'cancel' ? 'cancelled' : 'active',
    });
    return 200;
  }

  /** Takes the payment. The server learns of it only from `deliverEvent`. */
  chargeCheckout(purchaseId: string): void {
    const checkout = this.openCheckouts.get(purchaseId);
    if (!checkout) throw new Error(`No open checkout has the purchaseId ${purchaseId}`);
    const { userId, planId } = checkout;
    const expiresAt =
      planId === 'lifetime' ? null : new Date(Date.now() + PERIOD_MS[planId]).toISOString();
    this.openCheckouts.delete(purchaseId);
    this.purchases.set(purchaseId, {
      purchaseId,
      userId,
      planId,
      sequence: 1,
      status: 'active',
      expiresAt,
    });
    this.unacknowledgedIds.add(purchaseId);
  }

  /** Posts the purchase's current state, and retries until the server acknowledges it. */
  async deliverEvent(purchaseId: string): Promise<void> {
    await retry(
      async () => {
        const response = await postSignedMessage(
          this.eventsUrl,
          this.secret,
          this.getPurchase(purchaseId),
        );
        if (!response.ok)
          throw new Error(`Event for ${purchaseId}: HTTP status ${response.status}`);
      },
      { retries: 5, unref: true },
    );
    this.unacknowledgedIds.delete(purchaseId);
  }

  renewSubscription(purchaseId: string): Promise<void> {
    const { planId, expiresAt } = this.getPurchase(purchaseId);
    if (planId === 'lifetime' || !expiresAt) throw new Error(`${purchaseId} is not a subscription`);
    const periodStart = Math.max(Date.parse(expiresAt), Date.now());
    return this.updatePurchase(purchaseId, {
      status: 'active',
      expiresAt: new Date(periodStart + PERIOD_MS[planId]).toISOString(),
    });
  }

  expireSubscription(purchaseId: string): Promise<void> {
    return this.updatePurchase(purchaseId, {
      status: 'expired',
      expiresAt: new Date().toISOString(),
    });
  }

  refundPurchase(purchaseId: string): Promise<void> {
    return this.updatePurchase(purchaseId, { status: 'refunded' });
  }

  private openCheckout(command: CheckoutCommand): number {
    const hasUnacknowledgedPayment = [...this.unacknowledgedIds].some(
      (id) => this.getPurchase(id).userId === command.userId,
    );
    if (hasUnacknowledgedPayment) return 409;
    for (const { purchaseId, userId } of this.openCheckouts.values()) {
      if (userId === command.userId) this.openCheckouts.delete(purchaseId);
    }
    this.openCheckouts.set(command.purchaseId, command);
    return 200;
  }

  private getPurchase(purchaseId: string): PurchaseEvent {
    const purchase = this.purchases.get(purchaseId);
    if (!purchase) throw new Error(`No paid purchase has the purchaseId ${purchaseId}`);
    return purchase;
  }

  private updatePurchase(purchaseId: string, changes: Partial<PurchaseEvent>): Promise<void> {
    const purchase = this.getPurchase(purchaseId);
    this.purchases.set(purchaseId, { ...purchase, ...changes, sequence: purchase.sequence + 1 });
    return this.deliverEvent(purchaseId);
  }
}
