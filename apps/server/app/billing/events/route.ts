import { applyPurchaseEvent, readSignedEvent } from '@/billing/events';
import { createRoute } from '@/http/route';

export const POST = createRoute(async (request) => {
  await applyPurchaseEvent(await readSignedEvent(request));
  return new Response(null, { status: 204 });
});
