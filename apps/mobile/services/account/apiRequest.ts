import { errorResponseSchema, type ErrorCode } from '@hardhat-ready/api-contract';
import { BILLING_TIMEOUT_MS, BillingError, type BillingFailure } from '../billing/BillingService';

const FAILURE_BY_ERROR_CODE: Partial<Record<ErrorCode, BillingFailure>> = {
  payment_pending: 'pending',
  purchases_unavailable: 'unavailable',
  rate_limited: 'rateLimited',
};

/** An error reply from the server. `code` is undefined when a proxy replied in its place. */
class ApiError extends BillingError {
  constructor(readonly code: ErrorCode | undefined) {
    super((code && FAILURE_BY_ERROR_CODE[code]) ?? 'unexpected');
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'DELETE';
  body?: object;
  accessToken?: string;
}

/** Rejects with the failure `timeout`, and aborts `signal`, after `BILLING_TIMEOUT_MS`. */
export function runWithTimeout<Value>(
  sendRequest: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new BillingError('timeout'));
      controller.abort();
    }, BILLING_TIMEOUT_MS);
    sendRequest(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

function throwOfflineError(): never {
  throw new BillingError('offline');
}

/** Resolves to the JSON body of a successful reply, or to undefined when it has none. */
export function requestApi(url: string, request: ApiRequest = {}): Promise<unknown> {
  const { method = 'GET', body, accessToken } = request;
  const headers = {
    ...(body && { 'Content-Type': 'application/json' }),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  return runWithTimeout(async (signal) => {
    const init = { method, headers, body: JSON.stringify(body), signal };
    const response = await fetch(url, init).catch(throwOfflineError);
    const responseBody: unknown = await response.json().catch(() => undefined);
    if (!response.ok) throw new ApiError(errorResponseSchema.safeParse(responseBody).data?.error);
    return responseBody;
  });
}
