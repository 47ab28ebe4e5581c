import { LEGAL_DOCUMENT_NAMES } from '@nabura/domain/legal/document';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { renderLegalPage } from '../pages/legalPage';
import { getReaderLanguage, sendPage } from './sendPage';

export function registerLegalPageRoutes(router: IRouter, { config }: Dependencies): void {
  for (const name of LEGAL_DOCUMENT_NAMES) {
    router.get(`/${name}`, (request, response) => {
      sendPage(response, renderLegalPage(name, getReaderLanguage(request), config.supportEmail));
    });
  }
}
