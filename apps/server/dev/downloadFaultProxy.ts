import {
  DOWNLOAD_FAULT_PATH,
  downloadFaultSchema,
  type DownloadFault,
} from '@hardhat-ready/api-contract/dev';
import express, { Router, type Request, type Response } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { z } from 'zod';
import { startHttpServer } from './httpServer';

const NO_FAULT = downloadFaultSchema.parse({ type: 'none' });
const RANGE_HEADERS = ['range', 'if-range'];
const RESPONSE_HEADERS = ['content-type', 'content-range', 'accept-ranges', 'etag'];

type Fault = z.output<typeof downloadFaultSchema>;

export interface DownloadFaultProxy {
  url: string;
  setFault(fault: DownloadFault): void;
  stop(): Promise<void>;
}

/** Returns the index in `body` of the byte at `percent` of the whole file. */
function getFaultIndex(body: Buffer, contentRange: string | null, percent: number): number {
  const range = /(?<start>\d+)-\d+\/(?<size>\d+)/.exec(contentRange ?? '')?.groups;
  const startOffset = range ? Number(range.start) : 0;
  const fileSize = range ? Number(range.size) : body.length;
  return Math.max(0, Math.floor((fileSize * percent) / 100) - startOffset);
}

async function forwardDownload(
  upstreamUrl: string,
  fault: Fault,
  request: Request,
  response: Response,
): Promise<void> {
  const forwardedNames =
    fault.type === 'refuseRange' ? ['if-none-match'] : ['if-none-match', ...RANGE_HEADERS];
  const upstream = await fetch(upstreamUrl + request.path, {
    headers: forwardedNames.flatMap((name): [string, string][] => {
      const value = request.get(name);
      return value ? [[name, value]] : [];
    }),
  });
  const body = Buffer.from(await upstream.arrayBuffer());

  // no-store keeps a client's HTTP cache from hiding a fault or keeping a corrupt file.
  response.status(upstream.status).set('Cache-Control', 'no-store');
  for (const [name, value] of upstream.headers) {
    if (RESPONSE_HEADERS.includes(name)) response.setHeader(name, value);
  }

  const faultIndex = getFaultIndex(body, upstream.headers.get('content-range'), fault.percent);
  if (!upstream.ok || faultIndex >= body.length) {
    response.end(body);
  } else if (fault.type === 'stall') {
    response.write(body.subarray(0, faultIndex));
  } else if (fault.type === 'drop') {
    response.write(body.subarray(0, faultIndex), () => response.socket?.end());
  } else {
    if (fault.type === 'corrupt') body.writeUInt8(body.readUInt8(faultIndex) ^ 1, faultIndex);
    response.end(body);
  }
}

/** Serves pack downloads from `upstreamUrl` with the current fault, and the route that sets it. */
export function createDownloadFaultRouter(upstreamUrl: string): {
  router: Router;
  setFault(fault: DownloadFault): void;
} {
  let currentFault = NO_FAULT;
  const router = Router();

  router.get(DOWNLOAD_FAULT_PATH, (_request, response) => {
    response.set('Cache-Control', 'no-store').json(currentFault);
  });
  router.put(DOWNLOAD_FAULT_PATH, express.json(), (request, response) => {
    const result = downloadFaultSchema.safeParse(request.body);
    if (result.success) {
      currentFault = result.data;
      response.json(currentFault);
    } else {
      response
        .status(400)
        .json({ error: 'invalid_request', message: z.prettifyError(result.error) });
    }
  });
  router.get('/packs/:code/:version', (request, response) => {
    const fault = currentFault;
    if (fault.isOneShot) currentFault = NO_FAULT;
    return forwardDownload(upstreamUrl, fault, request, response);
  });

  return {
    router,
    setFault(fault): void {
      currentFault = downloadFaultSchema.parse(fault);
    },
  };
}

/** Starts a loopback proxy that forwards every request, and applies the fault to pack downloads. */
export async function startDownloadFaultProxy(upstreamUrl: string): Promise<DownloadFaultProxy> {
  const { router, setFault } = createDownloadFaultRouter(upstreamUrl);
  const { url, stop } = await startHttpServer(
    express().use(router, createProxyMiddleware({ target: upstreamUrl })),
  );
  return { url, setFault, stop };
}
