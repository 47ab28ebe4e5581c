import { createContext } from 'react';

import type { Session } from '../store/session';
import { useRequiredContext } from './requiredContext';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
