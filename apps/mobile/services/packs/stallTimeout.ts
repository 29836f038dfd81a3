import { SECOND_MS } from '@/domain/time';
import { PackError } from './PackError';

const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Runs `request` until it settles, `signal` aborts, or `STALL_TIMEOUT_MS` passes with no call to
 * `restartTimeout`. It does not depend on the native request to reject when aborted.
 */
export async function runWithStallTimeout<Result>(
  request: (requestSignal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      function restartTimeout(): void {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => {
          reject(new PackError('stalled', `No bytes were received for ${STALL_TIMEOUT_MS} ms`));
        }, STALL_TIMEOUT_MS);
      }
      signal?.addEventListener('abort', () => {
        controller.abort();
        reject(new Error('The request was aborted'));
      });
      restartTimeout();
      request(controller.signal, restartTimeout).then(resolve, reject);
    });
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timeoutId);
  }
}
