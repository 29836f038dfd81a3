export const API_PATHS = {
  health: '/health',
  liveness: '/health/live',
  packs: '/packs',
  manifest: '/packs/manifest',
  authorize: '/oauth/authorize',
  token: '/oauth/token',
  revoke: '/oauth/revoke',
  account: '/account',
  plans: '/billing/plans',
  checkouts: '/billing/checkouts',
  entitlement: '/billing/entitlement',
  managementLinks: '/billing/management-links',
  billingEvents: '/billing/events',
} as const;

export function getPackPath(code: string, version: number): string {
  return `${API_PATHS.packs}/${encodeURIComponent(code)}/${version}`;
}

export function getCheckoutPath(checkoutId: string): string {
  return `${API_PATHS.checkouts}/${encodeURIComponent(checkoutId)}`;
}
