import type { NextRequest } from 'next/server';
import { describeError } from '../runtime/logging';
import { getServices } from '../runtime/services';
import { ApiError } from './apiError';

export type RouteHandler<Context = unknown> = (
  request: NextRequest,
  context: Context,
) => Promise<Response>;

function createErrorResponse(error: unknown): Response {
  if (error instanceof ApiError) return error.toResponse();
  getServices().logger.error(describeError(error), 'Request failed');
  return new ApiError('internal_error', 'The request failed; retry later').toResponse();
}

/** Adds error responses, a `no-store` default and a log line to `handler`. */
export function createRoute<Context>(handler: RouteHandler<Context>): RouteHandler<Context> {
  return async (request, context) => {
    const startTime = performance.now();
    const response = await handler(request, context).catch(createErrorResponse);
    if (!response.headers.has('Cache-Control')) response.headers.set('Cache-Control', 'no-store');

    const isSuccessfulRead = request.method === 'GET' && response.status < 400;
    getServices().logger[isSuccessfulRead ? 'debug' : 'info'](
      {
        method: request.method,
        // The query string can hold a token, so it is not logged.
        path: request.nextUrl.pathname,
        status: response.status,
        durationMs: Math.round(performance.now() - startTime),
      },
      'Request completed',
    );
    return response;
  };
}

/** Accepts a relative `location`, which `Response.redirect` does not. */
export function createRedirect(location: string): Response {
  return new Response(null, { status: 303, headers: { Location: location } });
}
