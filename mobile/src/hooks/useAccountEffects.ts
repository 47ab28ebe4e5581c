import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/common/ToastProvider';
import { useAccount } from '../context/AccountContext';
import { useGetMeQuery } from '../store/meApi';
import { useListJoinedProjectsQuery } from '../store/projectsApi';
import { useDeletedAccountSignOut } from './settings/useDeletedAccountSignOut';
import { useAnnouncement } from './useAnnouncement';
import { useIsOnline } from './useIsOnline';
import { useProjectSubscription } from './useRealtime';

/** Keeps the user and their projects current, and reports a lost connection or a refused choice. */
export function useAccountEffects(): void {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { showError } = useToast();
  const { data: joinedProjects = [] } = useListJoinedProjectsQuery();

  useAnnouncement(useIsOnline() ? undefined : t('delivery.offline'));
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
