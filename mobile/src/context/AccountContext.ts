import { createContext } from 'react';

import type { Account } from '../store/account';
import { useRequiredContext } from './requiredContext';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
