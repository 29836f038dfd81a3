import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import CreditCardIcon from 'react-native-heroicons/outline/CreditCardIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import ShoppingBagIcon from 'react-native-heroicons/outline/ShoppingBagIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import WifiIcon from 'react-native-heroicons/outline/WifiIcon';
import type { IconComponent } from '@/components/ui/Icon';
import { OFFLINE_MESSAGE } from '@/constants/messages';
import { hasPremiumAccess, type StoredEntitlement } from '@/domain/entitlement';
import type { BillingFailure } from '@/services/billing/BillingService';
import type { BillingResult } from '@/stores/billingResult';

/** Every way in which a purchase or a restore can end without premium. */
export type Outcome = BillingFailure | 'expired' | 'noPlan';

interface OutcomeText {
  icon: IconComponent;
  tone: 'primary' | 'warning' | 'error';
  title: string;
  /** Also shown without `title`. */
  message: string;
  canRetry: boolean;
}

export const OUTCOME_TEXT: Record<Outcome, OutcomeText> = {
  offline: {
    icon: WifiIcon,
    tone: 'warning',
    title: 'No connection',
    message: OFFLINE_MESSAGE,
    canRetry: true,
  },
  timeout: {
    icon: ClockIcon,
    tone: 'warning',
    title: 'No reply yet',
    message: 'That took too long. Check your signal and try again.',
    canRetry: true,
  },
  unavailable: {
    icon: ShoppingBagIcon,
    tone: 'warning',
    title: 'Not on sale just now',
    message: 'Purchases are unavailable right now. The free topics are still open.',
    canRetry: true,
  },
  signInRequired: {
    icon: UserIcon,
    tone: 'primary',
    title: 'Sign in needed',
    message: 'You’re not signed in. Sign in to carry on.',
    canRetry: true,
  },
  cancelled: {
    icon: ArrowUturnLeftIcon,
    tone: 'primary',
    title: 'Payment cancelled',
    message: 'You haven’t been charged.',
    canRetry: false,
  },
  dismissed: {
    icon: ArrowUturnLeftIcon,
    tone: 'primary',
    title: 'Payment page closed',
    message:
      'No payment has reached us. If you did pay, wait a minute, then restore your purchases.',
    canRetry: false,
  },
  refused: {
    icon: CreditCardIcon,
    tone: 'error',
    title: 'Payment declined',
    message: 'You haven’t been charged. Try again, or use another card.',
    canRetry: true,
  },
  pending: {
    icon: ClockIcon,
    tone: 'warning',
    title: 'Still confirming',
    message:
      'Your payment is taking longer than usual. Don’t pay again: Premium opens once it’s confirmed.',
    canRetry: true,
  },
  rateLimited: {
    icon: ClockIcon,
    tone: 'warning',
    title: 'Too many tries',
    message: 'Wait 15 minutes, then try again.',
    canRetry: false,
  },
  unexpected: {
    icon: ExclamationTriangleIcon,
    tone: 'error',
    title: 'Something went wrong',
    message: 'We couldn’t finish that. Please try again.',
    canRetry: true,
  },
  expired: {
    icon: CalendarDaysIcon,
    tone: 'warning',
    title: 'Your plan has ended',
    message: 'This account’s plan has run out. Choose a plan to open Premium again.',
    canRetry: false,
  },
  noPlan: {
    icon: MagnifyingGlassIcon,
    tone: 'primary',
    title: 'Nothing to restore',
    message:
      'This account has no purchases. If you paid with another email, sign out in Settings and use that one.',
    canRetry: false,
  },
};

/** Returns null when `result` gives premium access. */
export function getOutcome(result: BillingResult<StoredEntitlement>): Outcome | null {
  if (!result.isSuccess) return result.failure;
  const entitlement = result.value;
  if (hasPremiumAccess(entitlement, entitlement.lastCheckedAt)) return null;
  return entitlement.plan === 'none' ? 'noPlan' : 'expired';
}
