import type { Project } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useOfferNotifications } from '../notifications/useNotificationPermission';

/** Returns a function to call after the user has joined a project. */
export function useConfirmMembership(): (project: Project) => void {
  const { t } = useTranslation('projects');
  const { showToast } = useToast();
  const offerNotifications = useOfferNotifications();

  return function confirmMembership(project) {
    showToast(t('detail.welcome', { project: project.title }));
    offerNotifications('zoneAlerts');
  };
}
