import { CheckBadgeIcon, CreditCardIcon } from '@heroicons/react/24/outline';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { findSubscriptionAccess, getAvailableChange } from '@/billing/management';
import { PLAN_NAMES } from '@/billing/planText';
import { AppLink } from '@/components/AppLink';
import { Hero } from '@/components/Hero';
import { InvalidLinkPage } from '@/components/InvalidLinkPage';
import { Message } from '@/components/Message';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { getFieldErrors } from '@/http/formErrors';
import { FORM_PATHS, readQuery, type PageProps } from '@/http/pages';
import { ChangeNotice } from './ChangeNotice';
import { SubscriptionDetails } from './SubscriptionDetails';

export const metadata: Metadata = { title: 'Your subscription' };

const CHANGE_TEXT = {
  cancel: {
    label: 'Cancel subscription',
    summary: 'Cancel any time. You keep the days you’ve paid for.',
  },
  resume: {
    label: 'Resume subscription',
    summary: 'You won’t be charged again unless you resume.',
  },
};

export default async function SubscriptionPage(props: PageProps): Promise<ReactElement> {
  const query = await readQuery(props);
  const access = query.error === 'invalidLink' ? undefined : await findSubscriptionAccess();
  if (!access) return <InvalidLinkPage theme={query.theme} appButtonLabel="Manage subscription" />;

  const { purchase, returnUri, theme } = access;
  const change = purchase && getAvailableChange(purchase);
  if (!purchase || !change) {
    return (
      <Page theme={theme} actions={<AppLink href={returnUri} />}>
        {purchase?.planId === 'lifetime' ? (
          <Message icon={CheckBadgeIcon} tone="success" title="Premium for life">
            You paid once. There’s nothing to renew or cancel.
          </Message>
        ) : (
          <Message icon={CreditCardIcon} tone="info" title="No subscription">
            You aren’t being charged. You can choose a plan in the app.
          </Message>
        )}
      </Page>
    );
  }

  return (
    <Page
      theme={theme}
      formAction={FORM_PATHS.subscription}
      actions={
        <>
          <button className={change === 'cancel' ? 'button destructive' : 'button'}>
            {CHANGE_TEXT[change].label}
          </button>
          <AppLink href={returnUri} variant="link" />
        </>
      }
    >
      <Hero eyebrow="Your subscription" title={`${PLAN_NAMES[purchase.planId]} Premium`}>
        {CHANGE_TEXT[change].summary}
      </Hero>
      <Notice tone="error" message={getFieldErrors(query.error).form} />
      <ChangeNotice requestedChange={query.requested} availableChange={change} />
      <SubscriptionDetails purchase={purchase} />
      <input type="hidden" name="change" value={change} />
    </Page>
  );
}
