import { redeemManagementLink } from '@/billing/management';
import { buildUrl, PAGE_PATHS } from '@/http/pages';
import { createRedirect, createRoute } from '@/http/route';

export const GET = createRoute(async (request) => {
  const { token = '', theme } = Object.fromEntries(request.nextUrl.searchParams);
  const isRedeemed = await redeemManagementLink(token);
  return createRedirect(
    buildUrl(PAGE_PATHS.subscription, { theme, error: isRedeemed ? undefined : 'invalidLink' }),
  );
});
