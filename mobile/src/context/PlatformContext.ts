import { createContext } from 'react';

import type { Platform } from '../platform/platform';
import { useRequiredContext } from './requiredContext';

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
