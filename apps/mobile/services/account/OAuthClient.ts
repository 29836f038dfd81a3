import {
  API_PATHS,
  OAUTH_CLIENT_ID,
  REDIRECT_PATHS,
  type PageTheme,
} from '@hardhat-ready/api-contract';
import {
  AuthRequest,
  exchangeCodeAsync,
  refreshAsync,
  revokeAsync,
  TokenError,
  type DiscoveryDocument,
  type TokenResponse,
} from 'expo-auth-session';
import { z } from 'zod';
import { BillingError } from '../billing/BillingService';
import { runWithTimeout } from './apiRequest';
import type { AuthBrowser } from './authBrowser';

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type Tokens = z.infer<typeof tokensSchema>;

/** Resolves to null on `invalid_grant`, the only reply that means the grant is no longer valid. */
function requestTokens(sendRequest: () => Promise<TokenResponse>): Promise<Tokens | null> {
  return runWithTimeout(() =>
    sendRequest().then(
      (response) => tokensSchema.parse(response),
      (error: unknown) => {
        // The library parses a reply of any status as JSON, including a proxy's error page.
        if (error instanceof SyntaxError) throw new BillingError('unexpected');
        if (!(error instanceof TokenError)) throw new BillingError('offline');
        if (error.code !== 'invalid_grant') throw new BillingError('unexpected');
        return null;
      },
    ),
  );
}

/** The authorization code grant with PKCE. It holds no state. */
export class OAuthClient {
  private readonly endpoints: DiscoveryDocument;

  constructor(
    apiBaseUrl: string,
    private readonly browser: AuthBrowser,
  ) {
    this.endpoints = {
      authorizationEndpoint: apiBaseUrl + API_PATHS.authorize,
      tokenEndpoint: apiBaseUrl + API_PATHS.token,
      revocationEndpoint: apiBaseUrl + API_PATHS.revoke,
    };
  }

  /** Opens the sign-in page and exchanges its code. */
  async authorize(theme?: PageTheme): Promise<Tokens> {
    const redirectUri = this.browser.createRedirectUri(REDIRECT_PATHS.signIn);
    const client = { clientId: OAUTH_CLIENT_ID, redirectUri };
    const request = new AuthRequest({ ...client, extraParams: theme && { theme } });
    // `promptAsync` is not used, because it loses a redirect that arrives late on Android.
    const pageUrl = await request.makeAuthUrlAsync(this.endpoints);
    const redirectUrl = await this.browser.openPage(pageUrl, redirectUri);
    if (!redirectUrl) throw new BillingError('signInRequired');

    const result = request.parseReturnUrl(redirectUrl);
    const code = result.type === 'success' && result.params.code;
    if (!code || !request.codeVerifier) throw new BillingError('unexpected');
    const exchange = { ...client, code, extraParams: { code_verifier: request.codeVerifier } };
    const tokens = await requestTokens(() => exchangeCodeAsync(exchange, this.endpoints));
    if (!tokens) throw new BillingError('unexpected');
    return tokens;
  }

  /** Resolves to null when the session has ended. */
  refreshTokens(refreshToken: string): Promise<Tokens | null> {
    return requestTokens(() =>
      refreshAsync({ clientId: OAUTH_CLIENT_ID, refreshToken }, this.endpoints),
    );
  }

  /** Never rejects: a token that is not revoked expires on the server. */
  async revokeToken(token: string): Promise<void> {
    await revokeAsync({ clientId: OAUTH_CLIENT_ID, token }, this.endpoints).catch(() => undefined);
  }
}
