import { CheckCircleIcon, ClockIcon, ExclamationCircleIcon } from '@heroicons/react/20/solid';
import type { ReactElement } from 'react';

const ICONS = { success: CheckCircleIcon, warning: ClockIcon, error: ExclamationCircleIcon };

interface Props {
  tone: keyof typeof ICONS;
  message: string | undefined;
}

export function Notice({ tone, message }: Props): ReactElement | null {
  if (!message) return null;
  const Icon = ICONS[tone];
  return (
    <p className={`notice tone-${tone}`} role={tone === 'error' ? 'alert' : 'status'}>
      <Icon />
      {message}
    </p>
  );
}
