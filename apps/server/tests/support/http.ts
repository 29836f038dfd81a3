export interface Target {
  url: string;
}

/** Posts as a browser does from one of the server's own pages, without following the redirect. */
export function postForm(
  server: Target,
  path: string,
  fields: Record<string, string>,
  headers: Record<string, string> = {},
) {
  return fetch(server.url + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
    headers: { Origin: server.url, ...headers },
    redirect: 'manual',
  });
}

export function requestWithToken(
  server: Target,
  path: string,
  token: string,
  init: RequestInit = {},
) {
  return fetch(server.url + path, { ...init, headers: { Authorization: `Bearer ${token}` } });
}

export function postJson(server: Target, path: string, token: string, body: unknown) {
  return requestWithToken(server, path, token, { method: 'POST', body: JSON.stringify(body) });
}

export function getRedirectParameter(response: Response, name: string) {
  return new URL(response.headers.get('Location') ?? '', response.url).searchParams.get(name);
}

export function getCookieHeader(response: Response) {
  return response.headers
    .getSetCookie()
    .map((cookie) => cookie.split(';')[0])
    .join('; ');
}

/** Returns text such as "409 lifetime_owned". */
export async function describeRefusal(response: Response) {
  return `${response.status} ${(await response.json()).error}`;
}

export async function readBytes(response: Response) {
  return Buffer.from(await response.arrayBuffer());
}
