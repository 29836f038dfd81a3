import { cookies } from 'next/headers';
import { getServices } from '../runtime/services';

export const COOKIE_LIFETIME_SECONDS = 15 * 60;

/** `typed_email` refills the email field after a redirect and keeps the address out of URLs. */
type CookieName = 'typed_email' | 'subscription_access';

export async function setCookie(name: CookieName, value: string): Promise<void> {
  (await cookies()).set(name, value, {
    httpOnly: true,
    sameSite: 'lax',
    secure: getServices().config.PUBLIC_URL.startsWith('https:'),
    maxAge: COOKIE_LIFETIME_SECONDS,
  });
}

export async function getCookie(name: CookieName): Promise<string | undefined> {
  return (await cookies()).get(name)?.value;
}

export async function deleteCookie(name: CookieName): Promise<void> {
  (await cookies()).delete(name);
}
