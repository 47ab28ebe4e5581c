import { ERROR_STATUS_BY_CODE } from '@nabura/domain/errors';
import type { ErrorCode } from '@nabura/domain/errors';
import type { Page, Request, Route } from 'playwright-core';

import { API_PATH } from '../stack/toolsClient';

/** An API path without its query, such as `/feed`. An asterisk matches one segment. */
type PathPattern = string;
type RestoreRequests = () => Promise<void>;

/** Observes and intercepts the API requests of `page`. */
export function createApiRequestControls(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', request => {
    if (new URL(request.url()).pathname.startsWith(API_PATH)) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());

  async function interceptRequests(
    pathPattern: PathPattern,
    handleRoute: (route: Route) => unknown,
  ): Promise<RestoreRequests> {
    const expression = new RegExp(`^${API_PATH}${pathPattern.replaceAll('*', '[^/]+')}$`);
    const isMatch = (url: URL) => expression.test(url.pathname);
    await page.route(isMatch, handleRoute);
    return () => page.unroute(isMatch, handleRoute);
  }

  function stubResponse(pathPattern: PathPattern, json: unknown, status = 200) {
    return interceptRequests(pathPattern, route => route.fulfill({ status, json }));
  }

  return {
    hasPendingRequests: () => pendingRequests.size > 0,
    stubResponse,

    stubEmptyList: (pathPattern: PathPattern) =>
      stubResponse(pathPattern, { items: [], nextCursor: null }),

    failRequests: (pathPattern: PathPattern, code: ErrorCode = 'internal_error') =>
      stubResponse(
        pathPattern,
        { error: { code, message: 'Stubbed error' } },
        ERROR_STATUS_BY_CODE[code],
      ),

    /** Leaves the requests unanswered until the returned function is called. */
    holdRequests: async (pathPattern: PathPattern): Promise<RestoreRequests> => {
      const heldRoutes: Route[] = [];
      const restoreRequests = await interceptRequests(pathPattern, route => {
        pendingRequests.delete(route.request());
        heldRoutes.push(route);
      });
      return async () => {
        await Promise.all(heldRoutes.map(route => route.continue()));
        await restoreRequests();
      };
    },
  };
}
