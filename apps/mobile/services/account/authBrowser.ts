import { APP_SCHEME } from '@hardhat-ready/api-contract';
import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

const LATE_REDIRECT_TIMEOUT_MS = 1000;

/** An ephemeral session shares no cookies with Safari, so iOS shows no consent dialog. */
const BROWSER_OPTIONS = { preferEphemeralSession: true };

/** The system browser, for pages that end by redirecting to the app. */
export interface AuthBrowser {
  createRedirectUri(path: string): string;
  /** Resolves to the URL of the redirect, or to null when the browser closes without one. */
  openPage(url: string, redirectUri: string): Promise<string | null>;
}

export const deviceAuthBrowser: AuthBrowser = {
  createRedirectUri: (path) => makeRedirectUri({ scheme: APP_SCHEME, path }),

  async openPage(url, redirectUri) {
    let redirectUrl: string | null = null;
    const subscription = Linking.addEventListener('url', (event) => {
      if (event.url.startsWith(redirectUri)) redirectUrl = event.url;
    });
    try {
      const result = await openAuthSessionAsync(url, redirectUri, BROWSER_OPTIONS);
      if (result.type === 'success') return result.url;
      // Android reports `dismiss` on the foreground event, which can precede the redirect.
      if (result.type === 'dismiss') {
        await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
      }
      return redirectUrl;
    } finally {
      subscription.remove();
    }
  },
};
