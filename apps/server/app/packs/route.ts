import { MAX_PACK_BYTES } from '@hardhat-ready/api-contract';
import { authenticateEditor } from '@/auth/editorToken';
import { parseJson, readBody } from '@/http/body';
import { createRoute } from '@/http/route';
import { parsePack } from '@/packs/parsePack';
import { publishPack } from '@/packs/publish';

export const POST = createRoute(async (request) => {
  authenticateEditor(request);
  const pack = parsePack(parseJson(await readBody(request, MAX_PACK_BYTES)));
  return Response.json(await publishPack(pack), { status: 201 });
});
