import { isListedRedirectUri } from '../auth/redirectUris';
import { ApiError } from '../http/apiError';

export function assertListedReturnUri(returnUri: string): void {
  if (!isListedRedirectUri(returnUri)) {
    throw new ApiError('invalid_request', `returnUri "${returnUri}" is not in REDIRECT_URIS`);
  }
}
