import { describeError } from '../runtime/logging';
import { getServices } from '../runtime/services';
import { readFormBody } from './body';
import { FormError } from './formErrors';
import { assertSameOrigin, getClientAddress } from './headers';
import { buildUrl, type Query } from './pages';
import { createRedirect, createRoute, type RouteHandler } from './route';

export interface FormSubmission {
  fields: Query;
  query: Query;
  clientAddress: string | undefined;
}

/**
 * Creates the target of a same-origin HTML form. `submit` returns the URL to redirect to.
 * If it throws, the browser returns to `pagePath` with the same query and an `error` parameter.
 */
export function createFormRoute(
  pagePath: string,
  submit: (submission: FormSubmission) => Promise<string>,
): RouteHandler {
  return createRoute(async (request) => {
    assertSameOrigin(request);
    const fields = await readFormBody(request);
    const query = Object.fromEntries(request.nextUrl.searchParams);
    try {
      return createRedirect(
        await submit({ fields, query, clientAddress: getClientAddress(request) }),
      );
    } catch (error) {
      if (error instanceof FormError) {
        return createRedirect(buildUrl(pagePath, { ...query, error: error.code }));
      }
      getServices().logger.error(describeError(error), 'Form submission failed');
      return createRedirect(buildUrl(pagePath, { ...query, error: 'unavailable' }));
    }
  });
}
