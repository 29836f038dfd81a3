import type { ReactElement } from 'react';
import CheckBadgeIcon from 'react-native-heroicons/solid/CheckBadgeIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';
import { Badge } from './ui/Badge';

export function getPassText(isPassed: boolean): string {
  return isPassed ? 'Pass' : 'Fail';
}

export function PassBadge({ isPassed }: { isPassed: boolean }): ReactElement {
  return (
    <Badge
      text={getPassText(isPassed)}
      tone={isPassed ? 'success' : 'error'}
      icon={isPassed ? CheckBadgeIcon : XCircleIcon}
    />
  );
}
