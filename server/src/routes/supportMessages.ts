import { supportMessageInputSchema } from '@nabura/domain/support';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { createSupportMessage } from '../services/supportMessages';
import { sendCreation } from './sendCreation';

export function registerSupportMessageRoutes(router: IRouter, dependencies: Dependencies): void {
  router.post('/support-messages', async (request, response) => {
    const input = parseInput(supportMessageInputSchema, request.body);
    sendCreation(response, await createSupportMessage(dependencies, request.userId, input));
  });
}
