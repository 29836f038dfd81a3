import { useState, type ReactElement } from 'react';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { canSwitchToLifetime, isPlanOwned } from '@/domain/entitlement';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { usePlanState } from '@/hooks/usePlanState';
import { showToast } from '@/services/feedback';
import { showOutcomeToast } from './accountToasts';
import { ConfirmActionSheet } from './ConfirmActionSheet';
import { IdentityCard } from './IdentityCard';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { PlanCard } from './PlanCard';
import { RestorePurchasesRow } from './RestorePurchasesRow';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useSingleAction } from './useSingleAction';

export function AccountScreen(): ReactElement {
  const { signIn, signOut, deleteAccount } = useStores().account.getState();
  const theme = useTheme().name;
  const openPaywall = useOpenPaywall();
  const isSignedIn = useIsSignedIn();
  const planState = usePlanState();
  const { runningAction, runExclusiveAction } = useSingleAction();
  const [sheet, setSheet] = useState<'signOut' | 'delete' | null>(null);
  const hasPlan = isPlanOwned(planState);

  async function openSignInPage(): Promise<void> {
    const result = await signIn(theme);
    if (result.isSuccess) showToast('success', 'You’re signed in');
    else if (result.failure !== 'signInRequired') showOutcomeToast(result.failure);
  }

  const footer = !isSignedIn && (
    <Button
      title={hasPlan ? 'Sign in again' : 'Sign in or create account'}
      isBusy={runningAction !== null}
      onPress={() => runExclusiveAction('signIn', openSignInPage)}
    />
  );
  return (
    <Screen header={<Header title="Account" />} footer={footer}>
      <PlanCard>
        {!hasPlan && <Button title="See plans" variant="accent" onPress={() => openPaywall()} />}
      </PlanCard>
      {isSignedIn && <ManageSubscriptionRow />}
      {canSwitchToLifetime(planState) && (
        <ListRow
          icon={SparklesIcon}
          title="Switch to lifetime"
          subtitle="Pay once, with no more renewals"
          onPress={() => openPaywall()}
        />
      )}
      <RestorePurchasesRow />
      <SectionTitle>Sign-in</SectionTitle>
      <IdentityCard
        signedOutText={
          hasPlan
            ? 'Your sign-in has run out. Sign in again so we can check your plan.'
            : 'You only need an account to buy or restore Premium.'
        }
      />
      {(isSignedIn || hasPlan) && (
        <ListRow
          icon={ArrowRightStartOnRectangleIcon}
          title={isSignedIn ? 'Sign out' : 'Remove plan from this phone'}
          onPress={() => setSheet('signOut')}
        />
      )}
      {isSignedIn && (
        <ListRow
          icon={TrashIcon}
          tone="error"
          title="Delete account"
          onPress={() => setSheet('delete')}
        />
      )}
      {sheet === 'signOut' && (
        <ConfirmActionSheet
          title={isSignedIn ? 'Sign out?' : 'Remove the plan?'}
          message={
            hasPlan
              ? 'Premium closes on this phone until you sign in again. Your plan isn’t cancelled, and your progress stays.'
              : 'Your progress stays on this phone.'
          }
          confirmTitle={isSignedIn ? 'Yes, sign out' : 'Yes, remove it'}
          successText="You’re signed out"
          action={signOut}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmActionSheet
          title="Delete your account?"
          message={
            hasPlan
              ? 'Your purchases are deleted with no refund and can’t be restored, and any subscription is cancelled. Your progress stays on this phone. This can’t be undone.'
              : 'We delete your email and password. Your progress stays on this phone. This can’t be undone.'
          }
          confirmTitle="Yes, delete it"
          successText="Account deleted"
          action={deleteAccount}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
