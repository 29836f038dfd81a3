import escapeHtml from 'escape-html';
import { formatDate, formatPlanPrice, PLAN_NAMES } from '../../billing/planText';
import type { CheckoutCommand, PurchaseEvent } from '../../billing/protocol';
import { renderDevPage } from '../devPage';

function renderDetails(rows: Record<string, string>): string {
  const rowsHtml = Object.entries(rows).map(
    ([label, value]) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<dl class="details">${rowsHtml.join('')}</dl>`;
}

function renderButton(action: string, label: string, className = 'link'): string {
  return `<button class="${className}" name="action" value="${action}">${escapeHtml(label)}</button>`;
}

export function renderCheckoutPage(checkout: CheckoutCommand): string {
  const price = formatPlanPrice(checkout);
  return renderDevPage({
    title: 'Test payment',
    summary: 'No card is needed and no money moves.',
    theme: checkout.theme,
    contentHtml: renderDetails({ Plan: PLAN_NAMES[checkout.planId], Account: checkout.email }),
    actionsHtml: `<form method="post" class="actions" style="display: grid; flex: none">
      ${renderButton('pay', `Pay ${price}`, 'button')}
      ${renderButton('payWithDelay', 'Confirm slowly')}
      ${renderButton('refuse', 'Decline the card')}
      ${renderButton('cancel', 'Cancel')}
    </form>`,
  });
}

export function renderClosedCheckoutPage(): string {
  return renderDevPage({
    title: 'Checkout closed',
    summary: 'It was paid or replaced. Close this page and go back to the app.',
    contentHtml: '',
  });
}

function renderPurchase({ purchaseId, planId, status, expiresAt }: PurchaseEvent): string {
  const details = renderDetails({
    Plan: PLAN_NAMES[planId],
    Status: status,
    Expires: expiresAt ? formatDate(new Date(expiresAt)) : 'Never',
  });
  return `${details}
    <form method="post" style="display: flex; flex-wrap: wrap; justify-content: space-evenly">
      <input type="hidden" name="purchaseId" value="${escapeHtml(purchaseId)}">
      ${expiresAt ? renderButton('renew', 'Renew') + renderButton('expire', 'Expire') : ''}
      ${renderButton('refund', 'Refund')}
    </form>`;
}

export function renderPurchasesPage(purchases: PurchaseEvent[]): string {
  return renderDevPage({
    title: 'Purchases',
    summary:
      purchases.length > 0
        ? 'Each button sends a signed event.'
        : 'None yet. Buy a plan in the app, then reload.',
    contentHtml: purchases.map(renderPurchase).reverse().join(''),
  });
}
