import { APP_SCHEME } from '@hardhat-ready/api-contract';
import type { ReactElement } from 'react';

interface Props {
  href?: string;
  variant?: 'button' | 'link';
}

export function AppLink({ href = `${APP_SCHEME}://`, variant = 'button' }: Props): ReactElement {
  return (
    <a className={variant} href={href}>
      Back to the app
    </a>
  );
}
