import { useEffect } from 'react';

import { useToast } from '../components/common/ToastProvider';
import { useAccount } from '../context/AccountContext';
import { useGetMeQuery } from '../store/meApi';
import { useListJoinedProjectsQuery } from '../store/projectsApi';
import { useDeletedAccountSignOut } from './settings/useDeletedAccountSignOut';
import { useProjectSubscription } from './useRealtime';

/** Keeps the user and their projects current, and reports each choice that the server refuses. */
export function useAccountEffects(): void {
  const { outbox } = useAccount();
  const { showError } = useToast();
  const { data: joinedProjects = [] } = useListJoinedProjectsQuery();

  useGetMeQuery();
  useDeletedAccountSignOut();
  useProjectSubscription(joinedProjects.map(project => project.id));

  useEffect(
    () =>
      outbox.subscribeToAttempts(({ item, failure }) => {
        if (item.isChoice && item.status === 'failed') {
          showError(failure);
        }
      }),
    [outbox, showError],
  );
}
