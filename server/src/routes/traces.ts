import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';

export function registerTraceRoutes(_router: IRouter, _dependencies: Dependencies): void {}
