import { managementLinkRequestSchema } from '@hardhat-ready/api-contract';
import { authenticateUser } from '@/auth/accessTokens';
import { createManagementLink } from '@/billing/management';
import { readJsonBody } from '@/http/body';
import { createRoute } from '@/http/route';

export const POST = createRoute(async (request) => {
  const { sessionId } = await authenticateUser(request);
  const linkRequest = await readJsonBody(request, managementLinkRequestSchema);
  return Response.json(await createManagementLink(sessionId, linkRequest), { status: 201 });
});
