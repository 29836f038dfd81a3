import type { ReactElement } from 'react';
import type { AuthorizationRequest } from '@/auth/authorizationRequest';
import { buildUrl, PAGE_PATHS } from '@/http/pages';
import { AppLink } from './AppLink';

interface Props {
  /** Undefined on a page opened from an email: only the app can start a sign-in. */
  request: AuthorizationRequest | undefined;
  variant: 'button' | 'link';
}

export function SignInLink({ request, variant }: Props): ReactElement {
  if (!request) return <AppLink variant={variant} />;
  return (
    <a className={variant} href={buildUrl(PAGE_PATHS.signIn, request)}>
      Back to sign in
    </a>
  );
}
