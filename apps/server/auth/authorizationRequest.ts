import { OAUTH_CLIENT_ID, pageThemeSchema } from '@hardhat-ready/api-contract';
import { z } from 'zod';
import type { Query } from '../http/pages';
import { isListedRedirectUri } from './redirectUris';

const authorizationRequestSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string().refine(isListedRedirectUri),
  state: z.string().regex(/^[\x20-\x7e]{1,512}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  theme: pageThemeSchema.optional().catch(undefined),
});

/** The query that the app opens the sign-in page with. Each account page passes it on. */
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export function parseAuthorizationRequest(query: Query): AuthorizationRequest | undefined {
  return authorizationRequestSchema.safeParse(query).data;
}
