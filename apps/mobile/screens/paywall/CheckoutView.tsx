import type { Plan } from '@hardhat-ready/api-contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { IdentityCard } from '../account/IdentityCard';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { describeRenewal, formatPlanPrice, PLAN_TEXT } from './planText';
import { PremiumBenefits } from './PremiumBenefits';

interface CheckoutViewProps {
  header: ReactElement;
  plan: Plan;
  isBusy: boolean;
  onSignIn(): void;
  onPurchase(): void;
  onBack(): void;
}

/** Asks for a sign-in, then shows which account the purchase will belong to. */
export function CheckoutView({
  header,
  plan,
  isBusy,
  onSignIn,
  onPurchase,
  onBack,
}: CheckoutViewProps): ReactElement {
  const isSignedIn = useIsSignedIn();
  const footer = (
    <>
      <Button
        title={isSignedIn ? 'Continue to payment' : 'Sign in or create account'}
        isBusy={isBusy}
        onPress={isSignedIn ? onPurchase : onSignIn}
      />
      <Button title="Back to plans" variant="link" onPress={onBack} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Column gap="xs">
        <Text variant="captionStrong" color="textSecondary">
          {isSignedIn ? 'Step 2 of 2' : 'Step 1 of 2'}
        </Text>
        <Text role="heading" variant="title">
          {isSignedIn ? 'Ready to pay' : 'Sign in to buy'}
        </Text>
      </Column>
      <IdentityCard signedOutText="An account keeps Premium yours if you change or lose your phone." />
      <HeroCard>
        <Column gap="xs">
          <Text variant="bodyStrong" color="accent">
            {`${PLAN_TEXT[plan.id].name} Premium`}
          </Text>
          <Text variant="title" color="onHero">
            {formatPlanPrice(plan)}
          </Text>
        </Column>
        <Text color="onHeroSecondary">{describeRenewal(plan)}</Text>
        <PremiumBenefits />
      </HeroCard>
    </Screen>
  );
}
