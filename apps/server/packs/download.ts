import fresh from 'fresh';
import parseRange from 'range-parser';
import { z } from 'zod';
import { ApiError } from '../http/apiError';
import { getServices } from '../runtime/services';
import type { PackFile } from './packFile';

const packAddressSchema = z.object({
  code: z.string().regex(/^[a-z-]{1,32}$/),
  version: z
    .string()
    .regex(/^[1-9]\d*$/)
    .transform(Number)
    .pipe(z.int32()),
});

export async function getPackFile(params: { code: string; version: string }): Promise<PackFile> {
  const address = packAddressSchema.safeParse(params).data;
  const file = address && (await getServices().packCache.getFile(address.code, address.version));
  if (!file)
    throw new ApiError('not_found', `Pack "${params.code}" has no version ${params.version}`);
  return file;
}

/** Returns undefined where RFC 9110 lets the server ignore Range and send the whole file. */
function selectRange(
  headers: Headers,
  etag: string,
  sizeBytes: number,
): parseRange.Range | 'unsatisfiable' | undefined {
  const rangeHeader = headers.get('Range');
  const ifRange = headers.get('If-Range');
  if (!rangeHeader?.startsWith('bytes=') || (ifRange !== null && ifRange !== etag))
    return undefined;

  const ranges = parseRange(sizeBytes, rangeHeader, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

/** `new Response(bytes)` would copy the file for each download; a stream shares the cached one. */
function createBytesResponse(
  bytes: Buffer,
  status: number,
  headers: Record<string, string>,
): Response {
  const stream = new ReadableStream({
    start(controller): void {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  return new Response(stream, {
    status,
    headers: {
      ...headers,
      'Content-Type': 'application/json',
      'Content-Length': String(bytes.length),
    },
  });
}

export function createDownloadResponse(file: PackFile, requestHeaders: Headers): Response {
  const etag = `"${file.sha256}"`;
  const headers = {
    ETag: etag,
    'Accept-Ranges': 'bytes',
    // Without no-transform, Next.js compresses a 206 body and keeps the uncompressed Content-Range.
    'Cache-Control': 'public, max-age=31536000, immutable, no-transform',
  };
  if (fresh({ 'if-none-match': requestHeaders.get('If-None-Match') ?? undefined }, { etag })) {
    return new Response(null, { status: 304, headers });
  }

  const range = selectRange(requestHeaders, etag, file.sizeBytes);
  if (!range) return createBytesResponse(file.body, 200, headers);
  if (range === 'unsatisfiable') {
    return new Response(null, {
      status: 416,
      headers: { 'Content-Range': `bytes */${file.sizeBytes}` },
    });
  }
  return createBytesResponse(file.body.subarray(range.start, range.end + 1), 206, {
    ...headers,
    'Content-Range': `bytes ${range.start}-${range.end}/${file.sizeBytes}`,
  });
}
