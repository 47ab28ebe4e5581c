import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';

export function registerMemberRoutes(_router: IRouter, _dependencies: Dependencies): void {}
