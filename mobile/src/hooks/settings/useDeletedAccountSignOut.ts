import { useEffect, useState } from 'react';

import { useToast } from '../../components/common/ToastProvider';
import { useAccount } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';

/** Signs out and erases the account's device data once a request fails with `account_deleted`. */
export function useDeletedAccountSignOut(): void {
  const { apiClient } = useAccount();
  const { signOut } = useSession();
  const { showError } = useToast();
  const [deletionError, setDeletionError] = useState<unknown>();

  useEffect(() => apiClient.subscribeToAccountDeletion(setDeletionError), [apiClient]);

  // Signing out in the listener would abort the request before its caller receives the error.
  useEffect(() => {
    if (deletionError) {
      showError(deletionError);
      signOut({ shouldEraseData: true }).catch(showError);
    }
  }, [deletionError, showError, signOut]);
}
