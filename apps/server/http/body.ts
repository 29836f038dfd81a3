import { z } from 'zod';
import { ApiError } from './apiError';

const DEFAULT_MAX_BYTES = 16 * 1024;

/** Counts bytes while reading, since a chunked request declares no Content-Length. */
export async function readBody(request: Request, maxBytes = DEFAULT_MAX_BYTES): Promise<Buffer> {
  const assertWithinLimit = (byteCount: number): void => {
    if (byteCount > maxBytes) {
      throw new ApiError('payload_too_large', `The request body exceeds ${maxBytes} bytes`);
    }
  };
  assertWithinLimit(Number(request.headers.get('Content-Length')));

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of request.body?.values({ preventCancel: true }) ?? []) {
    byteCount += chunk.length;
    assertWithinLimit(byteCount);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Parses UTF-8 JSON. `TextDecoder` removes a leading BOM. */
export function parseJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(body));
  } catch (error) {
    throw new ApiError('invalid_request', `The request body is not UTF-8 JSON: ${String(error)}`);
  }
}

export function parseJsonBody<Body>(body: Uint8Array, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(parseJson(body));
  if (!result.success) throw new ApiError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

export async function readJsonBody<Body>(request: Request, schema: z.ZodType<Body>): Promise<Body> {
  return parseJsonBody(await readBody(request), schema);
}

export async function readFormBody(request: Request): Promise<Record<string, string>> {
  const body = await readBody(request);
  return Object.fromEntries(new URLSearchParams(body.toString()));
}
