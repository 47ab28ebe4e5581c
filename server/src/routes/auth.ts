import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
} from '@nabura/domain/auth';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { parseJsonBody } from '../middleware/jsonBody';
import { sendCode } from '../services/oneTimeCodes';
import { refreshSession, signIn, signOut } from '../services/sessions';

export function registerAuthRoutes(router: IRouter, dependencies: Dependencies): void {
  router.post('/auth/code', parseJsonBody, async (request, response) => {
    const codeRequest = parseInput(codeRequestSchema, request.body);
    await sendCode(dependencies, 'sign_in', codeRequest, request.ip ?? '');
    response.status(204).end();
  });

  router.post('/auth/verify', parseJsonBody, async (request, response) => {
    const verification = parseInput(codeVerificationSchema, request.body);
    response.json(await signIn(dependencies, verification));
  });

  router.post('/auth/refresh', parseJsonBody, async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    response.json(await refreshSession(dependencies, refreshToken));
  });

  router.post('/auth/sign-out', parseJsonBody, async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    await signOut(dependencies, refreshToken);
    response.status(204).end();
  });
}
