import { authenticateUser } from '@/auth/accessTokens';
import { getCheckoutStatus } from '@/billing/checkouts';
import { createRoute } from '@/http/route';

export const GET = createRoute(
  async (request, { params }: RouteContext<'/billing/checkouts/[id]'>) => {
    const { userId } = await authenticateUser(request);
    const { id } = await params;
    return Response.json(await getCheckoutStatus(userId, id));
  },
);
