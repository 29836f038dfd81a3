import { handleTokenRequest } from '@/auth/oauth';
import { createRoute } from '@/http/route';

export const POST = createRoute(handleTokenRequest);
