import { listPlans } from '@/billing/plans';
import { createRoute } from '@/http/route';

export const GET = createRoute(async () => Response.json(listPlans()));
