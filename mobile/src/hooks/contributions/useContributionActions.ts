import type { Contribution } from '@nabura/domain/contributions';
import { canEditContent } from '@nabura/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/sheets/MenuSheet';
import { useAccount } from '../../context/AccountContext';
import {
  useDeleteContributionMutation,
  useModerateContributionMutation,
} from '../../store/contributionsApi';
import { useCloseScreen } from '../useCloseScreen';
import { useDiscardItem } from '../useOutbox';
import { useContentActions } from './useContentActions';

export function useContributionActions(
  contribution: Contribution,
  isPublished: boolean,
): MenuAction[] {
  const { id, projectId, projectAccess } = contribution;
  const { t } = useTranslation(['contributions', 'common']);
  const navigation = useNavigation();
  const { userId } = useAccount();
  const closeScreen = useCloseScreen();
  const discardItem = useDiscardItem();
  const [deleteContribution] = useDeleteContributionMutation();
  const [moderateContribution] = useModerateContributionMutation();

  const contentActions = useContentActions({
    subjectType: 'contribution',
    content: contribution,
    access: projectAccess,
    restoreContent: () => moderateContribution({ id, status: 'published' }).unwrap(),
    deleteContent: async () => {
      if (isPublished) {
        await deleteContribution(id).unwrap();
      }
      closeScreen();
      await discardItem(id);
    },
  });

  const projectAction: MenuAction = {
    icon: 'people-outline',
    label: t('detail.openProject'),
    description: contribution.projectTitle,
    onPress: () => navigation.navigate('ProjectDetail', { projectId }),
  };
  const editAction: MenuAction = {
    icon: 'create-outline',
    label: t('common:actions.edit'),
    onPress: () => navigation.navigate('ContributionForm', { contributionId: id }),
  };

  const canEdit = canEditContent(contribution, projectAccess, userId);
  return [projectAction, ...(canEdit ? [editAction] : []), ...contentActions];
}
