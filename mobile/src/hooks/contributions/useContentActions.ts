import type { VisibleStatus } from '@nabura/domain/contributions';
import { canDeleteContent, canFlagContent, canModerateProject } from '@nabura/domain/permissions';
import type { ProjectAccess } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import type { MenuAction } from '../../components/sheets/MenuSheet';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useAccount } from '../../context/AccountContext';
import { useAsyncAction } from '../useAsyncAction';

interface ContentActionOptions {
  subjectType: 'contribution' | 'comment';
  content: { id: string; authorId: string | null; status: VisibleStatus };
  access: ProjectAccess;
  restoreContent: () => Promise<unknown>;
  deleteContent: () => Promise<unknown>;
}

/** Returns the menu actions that contributions and comments share: hide, restore, flag, delete. */
export function useContentActions(options: ContentActionOptions): MenuAction[] {
  const { subjectType, content, access, restoreContent, deleteContent } = options;
  const { t } = useTranslation(['contributions', 'common']);
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const subject = { subjectType, subjectId: content.id };
  const isHidden = content.status === 'hidden';

  const [runRestore] = useAsyncAction(async () => {
    await restoreContent();
    showToast(t('moderation.restored'));
  });

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t(`deletion.${subjectType}`),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteContent();
      showToast(t('deletion.done'));
    }
  });

  const actions: (MenuAction | false)[] = [
    canModerateProject(access) &&
      !isHidden && {
        icon: 'eye-off-outline',
        label: t('moderation.hide'),
        onPress: () => navigation.navigate('HideContent', subject),
      },
    canModerateProject(access) &&
      isHidden && {
        icon: 'eye-outline',
        label: t('moderation.restore'),
        onPress: runRestore,
      },
    canFlagContent(content, access, userId) && {
      icon: 'flag-outline',
      label: t('moderation.flag'),
      onPress: () => navigation.navigate('FlagForm', subject),
    },
    canDeleteContent(content, userId) && {
      icon: 'trash-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  return actions.filter(action => action !== false);
}
