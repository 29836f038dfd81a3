import type { CheckoutResult } from '@hardhat-ready/api-contract';
import express, { Router } from 'express';
import { z } from 'zod';
import { hasValidSignature, providerCommandSchema } from '../../billing/protocol';
import { renderCheckoutPage, renderClosedCheckoutPage, renderPurchasesPage } from './pages';
import type { PaymentProviderStandIn } from './provider';

export const PROVIDER_COMMANDS_PATH = '/dev/payments/commands';
const CHECKOUT_PATH = '/dev/payments/checkout';
const SLOW_CONFIRMATION_MS = 8_000;

const checkoutActionSchema = z.enum(['pay', 'payWithDelay', 'refuse', 'cancel']);
const purchaseActionSchema = z.object({
  purchaseId: z.uuid(),
  action: z.enum(['renew', 'expire', 'refund']),
});

async function applyCheckoutAction(
  provider: PaymentProviderStandIn,
  purchaseId: string,
  action: z.infer<typeof checkoutActionSchema>,
): Promise<CheckoutResult> {
  if (action === 'cancel') return 'cancelled';
  if (action === 'refuse') return 'refused';

  provider.chargeCheckout(purchaseId);
  if (action === 'pay') {
    await provider.deliverEvent(purchaseId);
  } else {
    setTimeout(
      () => provider.deliverEvent(purchaseId).catch(console.error),
      SLOW_CONFIRMATION_MS,
    ).unref();
  }
  return 'paid';
}

/** Serves the command endpoint and the payment page, which browsers reach at `publicUrl`. */
export function createPaymentRouter(provider: PaymentProviderStandIn, publicUrl: string): Router {
  const router = Router();

  router.post(
    PROVIDER_COMMANDS_PATH,
    express.raw({ type: () => true }),
    async (request, response) => {
      const body: Buffer = request.body ?? Buffer.alloc(0);
      if (!hasValidSignature(provider.secret, body, request.headers as Record<string, string>)) {
        response.sendStatus(401);
        return;
      }
      const command = providerCommandSchema.parse(JSON.parse(body.toString()));
      const status = await provider.handleCommand(command);
      const hasPaymentPage = command.type === 'checkout' && status === 200;
      response
        .status(status)
        .json(hasPaymentPage ? { url: `${publicUrl}${CHECKOUT_PATH}/${command.purchaseId}` } : {});
    },
  );

  router.all(`${CHECKOUT_PATH}/:purchaseId`, express.urlencoded(), async (request, response) => {
    const checkout = provider.openCheckouts.get(request.params.purchaseId);
    if (!checkout) {
      response.status(410).send(renderClosedCheckoutPage());
    } else if (request.method === 'POST') {
      const result = await applyCheckoutAction(
        provider,
        checkout.purchaseId,
        checkoutActionSchema.parse(request.body?.action),
      );
      response.redirect(303, `${checkout.returnUri}?result=${result}`);
    } else {
      response.send(renderCheckoutPage(checkout));
    }
  });

  return router;
}

/** Serves the list of purchases, with buttons that renew, expire and refund them. */
export function createPurchasesRouter(provider: PaymentProviderStandIn): Router {
  return Router()
    .get('/', (_request, response) => {
      response.send(renderPurchasesPage([...provider.purchases.values()]));
    })
    .post('/', express.urlencoded(), async (request, response) => {
      const { purchaseId, action } = purchaseActionSchema.parse(request.body);
      if (action === 'renew') await provider.renewSubscription(purchaseId);
      if (action === 'expire') await provider.expireSubscription(purchaseId);
      if (action === 'refund') await provider.refundPurchase(purchaseId);
      response.redirect(303, request.baseUrl);
    });
}
