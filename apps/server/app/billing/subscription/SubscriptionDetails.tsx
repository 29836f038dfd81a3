import type { ReactElement } from 'react';
import { getEntitlementStatus } from '@/billing/entitlement';
import { formatDate, formatPlanPrice } from '@/billing/planText';
import type { Purchase } from '@/db/schema';
import { STATUS_TEXT } from './statusText';

export function SubscriptionDetails({ purchase }: { purchase: Purchase }): ReactElement {
  const { badge, tone, dateLabel } = STATUS_TEXT[getEntitlementStatus(purchase)];
  return (
    <dl className="details">
      <div>
        <dt>Status</dt>
        <dd className={`badge tone-${tone}`}>{badge}</dd>
      </div>
      <div>
        <dt>Price</dt>
        <dd>{formatPlanPrice(purchase)}</dd>
      </div>
      {purchase.expiresAt && (
        <div>
          <dt>{dateLabel}</dt>
          <dd>{formatDate(purchase.expiresAt)}</dd>
        </div>
      )}
    </dl>
  );
}
