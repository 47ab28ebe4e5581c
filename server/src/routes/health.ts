import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';

export function registerHealthRoutes(router: IRouter, { repositories }: Dependencies): void {
  router.get('/health', async (_request, response) => {
    await repositories.health.checkConnection();
    response.status(204).end();
  });
}
