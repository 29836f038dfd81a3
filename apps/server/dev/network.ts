import { networkInterfaces } from 'node:os';
import { APP_SCHEME, REDIRECT_PATHS } from '@hardhat-ready/api-contract';

/** Metro takes the next port when 8081 is in use. */
const METRO_PORTS = [8081, 8082, 8083, 8084, 8085];

/** Lists this computer's IPv4 addresses, with those of typical home and office networks first. */
export function listLanAddresses(): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const preferredAddresses = ['192.168.', '10.'].flatMap((prefix) =>
    addresses.filter((address) => address.startsWith(prefix)),
  );
  return [...new Set([...preferredAddresses, ...addresses])];
}

/** Lists the redirect URIs of a build, the browser preview, and Expo Go on each of `metroHosts`. */
export function listDevRedirectUris(metroHosts: string[]): string[] {
  const expoGoPrefixes = metroHosts.flatMap((host) =>
    METRO_PORTS.map((port) => `exp://${host}:${port}/--/`),
  );
  return [`${APP_SCHEME}://`, 'http://localhost/', 'http://127.0.0.1/', ...expoGoPrefixes].flatMap(
    (prefix) => Object.values(REDIRECT_PATHS).map((path) => prefix + path),
  );
}
