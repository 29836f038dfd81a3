import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { getEntitlementStatus } from '@/billing/entitlement';
import { findSubscriptionAccess } from '@/billing/management';
import { PLAN_NAMES } from '@/billing/planText';
import { renewalChangeSchema } from '@/billing/protocol';
import { getAvailableChange } from '@/billing/renewalChange';
import { AppLink } from '@/components/AppLink';
import { Hero } from '@/components/Hero';
import { InvalidLinkPage } from '@/components/InvalidLinkPage';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { getFieldErrors } from '@/http/formErrors';
import { buildUrl, FORM_PATHS, readQuery, type PageProps } from '@/http/pages';
import { ChangeNotice } from './ChangeNotice';
import { NoRenewalMessage } from './NoRenewalMessage';
import { STATUS_TEXT } from './statusText';
import { SubscriptionDetails } from './SubscriptionDetails';

export const metadata: Metadata = { title: 'Your subscription' };

export default async function SubscriptionPage(props: PageProps): Promise<ReactElement> {
  const query = await readQuery(props);
  const access = query.error === 'invalidLink' ? undefined : await findSubscriptionAccess();
  if (!access) return <InvalidLinkPage theme={query.theme} appButtonLabel="Manage subscription" />;

  const { purchase, returnUri, theme } = access;
  const change = purchase && getAvailableChange(purchase);
  if (!purchase || !change) {
    return (
      <Page theme={theme} actions={<AppLink href={returnUri} />}>
        <NoRenewalMessage purchase={purchase} />
      </Page>
    );
  }

  return (
    <Page
      theme={theme}
      formAction={buildUrl(FORM_PATHS.subscription, { theme })}
      actions={
        <>
          {change === 'cancel' ? (
            <button className="button destructive">Cancel subscription</button>
          ) : (
            <button className="button">Resume subscription</button>
          )}
          <AppLink href={returnUri} variant="link" />
        </>
      }
    >
      <Hero eyebrow="Your subscription" title={`${PLAN_NAMES[purchase.planId]} Premium`}>
        {STATUS_TEXT[getEntitlementStatus(purchase)].summary}
      </Hero>
      <Notice tone="error" message={getFieldErrors(query.error).form} />
      <ChangeNotice
        requestedChange={renewalChangeSchema.safeParse(query.requested).data}
        availableChange={change}
      />
      <SubscriptionDetails purchase={purchase} />
      <input type="hidden" name="change" value={change} />
    </Page>
  );
}
