import { createRoute } from '@/http/route';
import { getServices } from '@/runtime/services';

export const GET = createRoute(async () => {
  return new Response(await getServices().packCache.getManifestJson(), {
    headers: { 'Content-Type': 'application/json', 'Cache-Control': 'no-cache' },
  });
});
