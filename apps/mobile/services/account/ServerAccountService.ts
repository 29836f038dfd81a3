import { accountResponseSchema, API_PATHS, type PageTheme } from '@hardhat-ready/api-contract';
import { BillingError } from '../billing/BillingService';
import type { AccountService } from './AccountService';
import { hasErrorCode, requestApi, type ApiRequest } from './apiRequest';
import type { OAuthClient } from './OAuthClient';
import type { Session, SessionStorage } from './SessionStorage';

export class ServerAccountService implements AccountService {
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly apiBaseUrl: string,
    private readonly oauthClient: OAuthClient,
    private readonly sessionStorage: SessionStorage,
  ) {}

  async getEmail(): Promise<string | null> {
    return (await this.sessionStorage.read())?.email ?? null;
  }

  subscribe(listener: () => void): void {
    this.sessionStorage.subscribe(listener);
  }

  async signIn(theme?: PageTheme): Promise<void> {
    const tokens = await this.oauthClient.authorize(theme);
    const { email } = accountResponseSchema.parse(
      await requestApi(this.apiBaseUrl + API_PATHS.account, { accessToken: tokens.accessToken }),
    );
    await this.sessionStorage.write({ ...tokens, email });
  }

  async signOut(): Promise<void> {
    const session = await this.sessionStorage.read();
    if (session) void this.oauthClient.revokeToken(session.refreshToken);
    await this.sessionStorage.write(null);
  }

  async deleteAccount(): Promise<void> {
    await this.requestAsUser(API_PATHS.account, { method: 'DELETE' });
    await this.sessionStorage.write(null);
  }

  /** Sends `request` with the access token. After a 401 it refreshes the tokens and retries once. */
  async requestAsUser(path: string, request: ApiRequest = {}): Promise<unknown> {
    const session = await this.requireSession();
    try {
      return await this.sendRequest(path, request, session);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    // Concurrent requests share one refresh, because each refresh rotates the token.
    this.pendingRefresh ??= this.refreshSession(session).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
    return this.sendRequest(path, request, await this.requireSession());
  }

  private async sendRequest(path: string, request: ApiRequest, session: Session): Promise<unknown> {
    const { accessToken, email } = session;
    const responseBody = await requestApi(this.apiBaseUrl + path, { ...request, accessToken });
    // A reply that arrives after sign-out must not bring the entitlement back.
    if ((await this.getEmail()) !== email) throw new BillingError('signInRequired');
    return responseBody;
  }

  private async requireSession(): Promise<Session> {
    const session = await this.sessionStorage.read();
    if (!session) throw new BillingError('signInRequired');
    return session;
  }

  /** Does nothing once a refresh, sign-in or sign-out has replaced `staleSession`. */
  private async refreshSession(staleSession: Session): Promise<void> {
    if ((await this.sessionStorage.read()) !== staleSession) return;
    const tokens = await this.oauthClient.refreshTokens(staleSession.refreshToken);
    if ((await this.sessionStorage.read()) !== staleSession) return;
    await this.sessionStorage.write(tokens && { ...staleSession, ...tokens });
  }
}
