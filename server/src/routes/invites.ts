import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';

export function registerInviteRoutes(_router: IRouter, _dependencies: Dependencies): void {}
