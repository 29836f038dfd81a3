import { submitRenewalChange } from '@/billing/renewalChange';
import { createFormRoute } from '@/http/formRoute';
import { PAGE_PATHS } from '@/http/pages';

export const POST = createFormRoute(PAGE_PATHS.subscription, submitRenewalChange);
