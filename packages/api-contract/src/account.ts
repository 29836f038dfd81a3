import { z } from 'zod';

export const OAUTH_CLIENT_ID = 'hardhat-ready-app';
export const APP_SCHEME = 'hardhatready';

/** The `path` arguments of `makeRedirectUri`. The server refuses any other path. */
export const REDIRECT_PATHS = { signIn: 'auth', billing: 'billing' } as const;

/** Selects the theme of the server's pages. Without it they follow the system theme. */
export const pageThemeSchema = z.enum(['light', 'dark']);

export const tokenResponseSchema = z.object({
  access_token: z.string(),
  token_type: z.literal('Bearer'),
  expires_in: z.number(),
  refresh_token: z.string(),
});

export const accountResponseSchema = z.object({ userId: z.string(), email: z.string() });

export type PageTheme = z.infer<typeof pageThemeSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
export type AccountResponse = z.infer<typeof accountResponseSchema>;
