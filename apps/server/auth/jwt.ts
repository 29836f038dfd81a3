import { createSecretKey, type KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { z } from 'zod';
import { getServices } from '../runtime/services';

/** A token signed for one audience is invalid for the other. */
type Audience = 'api' | 'subscription-page';

// Given a string, jsonwebtoken first tries to parse it as an asymmetric key on every call.
function getSigningKey(): KeyObject {
  return createSecretKey(getServices().config.JWT_SECRET, 'utf8');
}

export function signJwt(audience: Audience, claims: object, lifetimeSeconds: number): string {
  return jwt.sign(claims, getSigningKey(), {
    algorithm: 'HS256',
    audience,
    expiresIn: lifetimeSeconds,
  });
}

/** Returns undefined for a forged, expired or malformed token. */
export function readJwtClaims<Claims>(
  audience: Audience,
  token: string,
  claimsSchema: z.ZodType<Claims>,
): Claims | undefined {
  try {
    return claimsSchema.parse(
      jwt.verify(token, getSigningKey(), { algorithms: ['HS256'], audience }),
    );
  } catch {
    return undefined;
  }
}
