import { checkoutRequestSchema } from '@hardhat-ready/api-contract';
import { authenticateUser } from '@/auth/accessTokens';
import { createCheckout } from '@/billing/checkouts';
import { readJsonBody } from '@/http/body';
import { createRoute } from '@/http/route';

export const POST = createRoute(async (request) => {
  const user = await authenticateUser(request);
  const checkoutRequest = await readJsonBody(request, checkoutRequestSchema);
  return Response.json(await createCheckout(user, checkoutRequest), { status: 201 });
});
