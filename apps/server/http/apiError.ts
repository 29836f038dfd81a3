import {
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorResponse,
  type PackFault,
} from '@hardhat-ready/api-contract';

/** An expected refusal. `createRoute` converts it to a response. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly faults?: PackFault[],
  ) {
    super(message);
  }

  toResponse(): Response {
    const body: ErrorResponse = { error: this.code, message: this.message, faults: this.faults };
    return Response.json(body, {
      status: ERROR_STATUSES[this.code],
      headers: this.code === 'unauthorized' ? { 'WWW-Authenticate': 'Bearer' } : {},
    });
  }
}
