import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { renderInvitePage, renderProjectPage } from '../pages/projectPages';
import { findPublicInvite, findPublicProject } from '../services/projectLinks';
import { getReaderLanguage, sendPage } from './sendPage';

/** The pages that an invite link and a permanent link open on a phone without the app. */
export function registerProjectPageRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/invite/:code', async (request, response) => {
    const invite = await findPublicInvite(dependencies, request.params.code);
    const page = renderInvitePage(invite, getReaderLanguage(request));
    sendPage(response.status(invite ? 200 : 404), page);
  });

  router.get('/project/:id', async (request, response) => {
    const project = await findPublicProject(dependencies, request.params.id);
    const page = renderProjectPage(project, getReaderLanguage(request));
    sendPage(response.status(project ? 200 : 404), page);
  });
}
