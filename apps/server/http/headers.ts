import { getServices } from '../runtime/services';
import { ApiError } from './apiError';

export function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.get('Authorization') ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header needs a Bearer token');
  return token;
}

/**
 * Returns the address that the outermost trusted proxy appended to X-Forwarded-For, or undefined
 * when TRUSTED_PROXY_COUNT is 0. The client controls every earlier entry.
 */
export function getClientAddress(request: Request): string | undefined {
  const proxyCount = getServices().config.TRUSTED_PROXY_COUNT;
  if (proxyCount === 0) return undefined;
  return request.headers.get('X-Forwarded-For')?.split(',').slice(-proxyCount)[0]?.trim();
}

/** Browsers send Origin with every form post, and a page cannot forge it or Host. */
export function assertSameOrigin(request: Request): void {
  const origin = URL.parse(request.headers.get('Origin') ?? '');
  const publicOrigin = new URL(getServices().config.PUBLIC_URL).origin;
  if (!origin || (origin.origin !== publicOrigin && origin.host !== request.headers.get('Host'))) {
    throw new ApiError('cross_site_request', "The Origin header is not this server's origin");
  }
}
