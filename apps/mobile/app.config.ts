import type { ConfigContext } from 'expo/config';

function readApiBaseUrl(): string {
  const apiBaseUrl = process.env.API_BASE_URL ?? '';
  if (!URL.canParse(apiBaseUrl) || new URL(apiBaseUrl).protocol !== 'https:') {
    throw new Error(`API_BASE_URL must be the server's https address, received "${apiBaseUrl}"`);
  }
  return apiBaseUrl.replace(/\/$/, '');
}

export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  return { ...config, extra: { apiBaseUrl: readApiBaseUrl() } };
}
