import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

/** `direction` is the sign of the swipe's horizontal translation. */
export const BOX_APPEARANCES = {
  learning: { title: 'Learning', tone: 'warning', icon: ArrowPathIcon, direction: -1 },
  know: { title: 'Know', tone: 'success', icon: CheckIcon, direction: 1 },
} as const;

/** Left to right. */
export const CARD_BOXES = ['learning', 'know'] as const;
