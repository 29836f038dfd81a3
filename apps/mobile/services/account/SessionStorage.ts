import { z } from 'zod';
import { tokensSchema } from './OAuthClient';
import type { SecureStorage } from './secureStorage';

const SESSION_KEY = 'session';

const sessionSchema = tokensSchema.extend({ email: z.string() });

export type Session = z.infer<typeof sessionSchema>;

/** The session, held in memory and written through to secure storage as one value. */
export class SessionStorage {
  private session: Promise<Session | null> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly secureStorage: SecureStorage) {}

  read(): Promise<Session | null> {
    this.session ??= this.loadSession();
    return this.session;
  }

  /** A null `session` removes it. */
  async write(session: Session | null): Promise<void> {
    this.session = Promise.resolve(session);
    this.listeners.forEach((listener) => listener());
    if (session) await this.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    else await this.secureStorage.removeItem(SESSION_KEY);
  }

  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }

  private async loadSession(): Promise<Session | null> {
    try {
      const text = await this.secureStorage.getItem(SESSION_KEY);
      return text === null ? null : sessionSchema.parse(JSON.parse(text));
    } catch {
      // A keystore fault must not stop the launch. Signing in again replaces the value.
      return null;
    }
  }
}
