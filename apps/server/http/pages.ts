export const PAGE_PATHS = {
  signIn: '/oauth/authorize',
  createAccount: '/account/create',
  forgotPassword: '/account/forgot-password',
  checkEmail: '/account/check-email',
  resetPassword: '/account/reset-password',
  passwordChanged: '/account/password-changed',
  managementLink: '/billing/manage',
  subscription: '/billing/subscription',
} as const;

export const FORM_PATHS = {
  signIn: '/forms/sign-in',
  createAccount: '/forms/create-account',
  forgotPassword: '/forms/forgot-password',
  resetPassword: '/forms/reset-password',
  subscription: '/forms/subscription',
} as const;

export type Query = Record<string, string | undefined>;

export interface PageProps {
  searchParams: Promise<Record<string, string | string[] | undefined>>;
}

/** Appends `query` to `path`, without its undefined values. */
export function buildUrl(path: string, query: Query): string {
  const entries = Object.entries(query).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return entries.length > 0 ? `${path}?${new URLSearchParams(entries)}` : path;
}

/** Returns the page's query without repeated parameters. */
export async function readQuery({ searchParams }: PageProps): Promise<Query> {
  const entries = Object.entries(await searchParams);
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
  );
}
