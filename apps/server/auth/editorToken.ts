import { timingSafeEqual } from 'node:crypto';
import { ApiError } from '../http/apiError';
import { getBearerToken } from '../http/headers';
import { getServices } from '../runtime/services';
import { hashToken } from './opaqueTokens';

export function authenticateEditor(request: Request): void {
  // Digests have the equal lengths that timingSafeEqual requires.
  const expectedDigest = Buffer.from(hashToken(getServices().config.EDITOR_TOKEN));
  const receivedDigest = Buffer.from(hashToken(getBearerToken(request)));
  if (!timingSafeEqual(receivedDigest, expectedDigest)) {
    throw new ApiError('unauthorized', 'The Bearer token is not EDITOR_TOKEN');
  }
}
