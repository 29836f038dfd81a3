import { ApiError } from '../http/apiError';
import { describeError } from '../runtime/logging';
import { getServices } from '../runtime/services';
import {
  postSignedMessage,
  providerCheckoutResponseSchema,
  type CheckoutCommand,
  type ProviderCommand,
  type RenewalChange,
} from './protocol';

export function getProviderConfig(): { url: string; secret: string } {
  const { PAYMENT_PROVIDER_URL: url, PAYMENT_PROVIDER_SECRET: secret } = getServices().config;
  if (!url || !secret)
    throw new ApiError('purchases_unavailable', 'No payment provider is configured');
  return { url, secret };
}

export function assertProviderConfigured(): void {
  getProviderConfig();
}

function reportProviderFailure({ type, purchaseId }: ProviderCommand, reason: string): ApiError {
  getServices().logger.error({ type, purchaseId, reason }, 'Payment provider command failed');
  return new ApiError('provider_failed', `The payment provider did not complete "${type}"`);
}

/** Returns the reply's body. It is always read, since an unread body holds its connection. */
async function sendCommand(command: ProviderCommand): Promise<string> {
  const { url, secret } = getProviderConfig();
  const throwProviderFailure = (error: unknown): never => {
    throw reportProviderFailure(command, describeError(error).reason);
  };
  const response = await postSignedMessage(url, secret, command).catch(throwProviderFailure);
  const body = await response.text().catch(throwProviderFailure);
  if (response.ok) return body;
  if (command.type === 'checkout' && response.status === 409) {
    throw new ApiError('payment_pending', 'An earlier payment awaits confirmation');
  }
  throw reportProviderFailure(command, `HTTP status ${response.status}`);
}

/** Returns the URL of the provider's payment page. */
export async function requestPaymentPage(command: CheckoutCommand): Promise<string> {
  const body = await sendCommand(command);
  try {
    return providerCheckoutResponseSchema.parse(JSON.parse(body)).url;
  } catch {
    throw reportProviderFailure(command, 'The response has no valid url');
  }
}

/** The stored purchase changes only when the provider's event arrives. */
export async function requestRenewalChange(type: RenewalChange, purchaseId: string): Promise<void> {
  await sendCommand({ type, purchaseId });
}
