import { sql } from 'drizzle-orm';
import { ApiError } from '@/http/apiError';
import { createRoute } from '@/http/route';
import { getServices } from '@/runtime/services';

export const GET = createRoute(async () => {
  const { database } = getServices();
  await database.execute(sql`select 1`).catch(() => {
    throw new ApiError('database_unavailable', 'PostgreSQL did not answer');
  });
  return Response.json({ status: 'ok' });
});
