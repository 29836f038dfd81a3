import { redeemManagementLink } from '@/billing/management';
import { buildUrl, PAGE_PATHS } from '@/http/pages';
import { createRedirect, createRoute } from '@/http/route';

export const GET = createRoute(async (request) => {
  const isRedeemed = await redeemManagementLink(request.nextUrl.searchParams.get('token') ?? '');
  return createRedirect(
    buildUrl(PAGE_PATHS.subscription, isRedeemed ? {} : { error: 'invalidLink' }),
  );
});
