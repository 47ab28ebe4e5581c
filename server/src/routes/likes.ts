import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';

export function registerLikeRoutes(_router: IRouter, _dependencies: Dependencies): void {}
