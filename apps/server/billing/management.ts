import {
  managementLinkRequestSchema,
  type ManagementLinkRequest,
  type ManagementLinkResponse,
} from '@hardhat-ready/api-contract';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { readJwtClaims, signJwt } from '../auth/jwt';
import { generateToken, hashToken } from '../auth/opaqueTokens';
import { managementLinks, type Purchase } from '../db/schema';
import { COOKIE_LIFETIME_SECONDS, getCookie, setCookie } from '../http/cookies';
import { buildUrl, PAGE_PATHS } from '../http/pages';
import { getServices } from '../runtime/services';
import { selectCurrentPurchase } from './entitlement';
import { findSessionPurchases } from './purchases';
import { assertListedReturnUri } from './returnUri';

const LINK_LIFETIME_MS = 5 * 60 * 1000;

const accessClaimsSchema = managementLinkRequestSchema.extend({ sid: z.uuid() });

export interface SubscriptionAccess extends ManagementLinkRequest {
  purchase: Purchase | undefined;
}

export async function createManagementLink(
  sessionId: string,
  request: ManagementLinkRequest,
): Promise<ManagementLinkResponse> {
  assertListedReturnUri(request.returnUri);
  const { config, database } = getServices();
  const token = generateToken();
  await database.insert(managementLinks).values({
    tokenHash: hashToken(token),
    sessionId,
    request,
    expiresAt: new Date(Date.now() + LINK_LIFETIME_MS),
  });
  const path = buildUrl(PAGE_PATHS.managementLink, { token, theme: request.theme });
  return { url: new URL(path, config.PUBLIC_URL).href };
}

/** Exchanges `token` for the subscription page's cookie. Returns false if it is used or expired. */
export async function redeemManagementLink(token: string): Promise<boolean> {
  const { database } = getServices();
  const [link] = await database
    .delete(managementLinks)
    .where(
      and(
        eq(managementLinks.tokenHash, hashToken(token)),
        gt(managementLinks.expiresAt, new Date()),
      ),
    )
    .returning();
  if (!link) return false;

  const claims = { ...link.request, sid: link.sessionId };
  await setCookie(
    'subscription_access',
    signJwt('subscription-page', claims, COOKIE_LIFETIME_SECONDS),
  );
  return true;
}

/** Returns undefined if the cookie is missing or expired, or its session has ended. */
export async function findSubscriptionAccess(): Promise<SubscriptionAccess | undefined> {
  const token = (await getCookie('subscription_access')) ?? '';
  const claims = readJwtClaims('subscription-page', token, accessClaimsSchema);
  const owner = claims && (await findSessionPurchases(claims.sid));
  if (!claims || !owner) return undefined;
  return {
    returnUri: claims.returnUri,
    theme: claims.theme,
    purchase: selectCurrentPurchase(owner.purchases),
  };
}
