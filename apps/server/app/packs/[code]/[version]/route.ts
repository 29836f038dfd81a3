import { createRoute } from '@/http/route';
import { createDownloadResponse, getPackFile } from '@/packs/download';

export const GET = createRoute(
  async (request, { params }: RouteContext<'/packs/[code]/[version]'>) =>
    createDownloadResponse(await getPackFile(await params), request.headers),
);
