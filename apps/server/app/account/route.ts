import type { AccountResponse } from '@hardhat-ready/api-contract';
import { authenticateUser } from '@/auth/accessTokens';
import { deleteUser } from '@/auth/users';
import { cancelRenewals, listPurchases } from '@/billing/purchases';
import { createRoute } from '@/http/route';

export const GET = createRoute(async (request) => {
  const { userId, email } = await authenticateUser(request);
  return Response.json({ userId, email } satisfies AccountResponse);
});

export const DELETE = createRoute(async (request) => {
  const { userId } = await authenticateUser(request);
  await cancelRenewals(await listPurchases(userId));
  await deleteUser(userId);
  return new Response(null, { status: 204 });
});
