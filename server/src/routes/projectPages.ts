import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';

export function registerProjectPageRoutes(_router: IRouter, _dependencies: Dependencies): void {}
