import { getServices } from '../runtime/services';

const LOOPBACK_ORIGIN_WITH_PORT = /^(http:\/\/(?:localhost|127\.0\.0\.1)):\d{1,5}(?=\/)/;

/**
 * Compares `uri` with REDIRECT_URIS as a string. As RFC 8252 section 7.3 requires, a listed
 * loopback URI matches on any port. The default list has no loopback URI.
 */
export function isListedRedirectUri(uri: string): boolean {
  const listedUris = getServices().config.REDIRECT_URIS;
  return (
    listedUris.includes(uri) || listedUris.includes(uri.replace(LOOPBACK_ORIGIN_WITH_PORT, '$1'))
  );
}
