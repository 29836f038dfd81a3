import { handleRevocationRequest } from '@/auth/oauth';
import { createRoute } from '@/http/route';

export const POST = createRoute(handleRevocationRequest);
