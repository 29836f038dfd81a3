import { createEndedSessionError, readSessionId } from '@/auth/accessTokens';
import { deriveEntitlement } from '@/billing/entitlement';
import { findSessionPurchases } from '@/billing/purchases';
import { createRoute } from '@/http/route';

export const GET = createRoute(async (request) => {
  const owner = await findSessionPurchases(readSessionId(request));
  if (!owner) throw createEndedSessionError();
  return Response.json(deriveEntitlement(owner.userId, owner.purchases));
});
