import { FALLBACK_LANGUAGE, LANGUAGES, languageSchema } from '@nabura/domain/users';
import type { Language } from '@nabura/domain/users';
import type { Request, Response } from 'express';
import helmet from 'helmet';

import { renderLayout } from '../pages/layout';
import type { PublicPage } from '../pages/layout';

const setSecurityHeaders = helmet({
  // The pages have no scripts, and their addresses are relative, so there is nothing to upgrade.
  contentSecurityPolicy: { directives: { scriptSrc: "'none'", upgradeInsecureRequests: null } },
});

/** Returns the language in `?lang=`, or else the best match for `Accept-Language`. */
export function getReaderLanguage(request: Request): Language {
  const preference =
    request.query.lang ?? request.acceptsLanguages(FALLBACK_LANGUAGE, ...LANGUAGES);
  return languageSchema.safeParse(preference).data ?? FALLBACK_LANGUAGE;
}

export function sendPage(response: Response, page: PublicPage): void {
  setSecurityHeaders(response.req, response, () => response.send(renderLayout(page).markup));
}
