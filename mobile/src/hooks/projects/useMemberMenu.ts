import { canBanPerson, listAssignableRoles } from '@nabura/domain/members';
import type { Member } from '@nabura/domain/members';
import { canEditProject } from '@nabura/domain/permissions';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSheets } from '../../components/sheets/SheetProvider';
import { useAccount } from '../../context/AccountContext';
import { usePersonName } from '../usePersonName';
import { useMemberActions } from './useMemberActions';

/** Returns a function that opens the organiser's menu for `member`. */
export function useMemberMenu(project: Project, member: Member): () => void {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { showMenu, showOptions } = useSheets();
  const { changeRole, changeOwnRole, removeMember, banMember } = useMemberActions(
    project.id,
    member,
  );
  const name = usePersonName(member);
  const isCurrentUser = member.id === userId;

  function openRoleOptions() {
    const options = listAssignableRoles(project).map(value => ({
      value,
      label: t(`roles.${value}`),
      description: t(`roleDescriptions.${value}`),
    }));
    const onChange = isCurrentUser ? changeOwnRole : changeRole;
    showOptions({ title: name, options, value: member.role, onChange });
  }

  return function openMenu() {
    showMenu({
      title: name,
      actions: [
        {
          icon: 'person-outline',
          label: t('common:actions.viewProfile'),
          onPress: () => navigation.navigate('PersonProfile', { userId: member.id }),
        },
        canEditProject(project) && {
          icon: 'ribbon-outline',
          label: t('members.changeRole'),
          onPress: openRoleOptions,
        },
        canEditProject(project) &&
          !isCurrentUser && {
            icon: 'person-remove-outline',
            label: t('members.remove'),
            isDestructive: true,
            onPress: removeMember,
          },
        canBanPerson(member.id, project, userId) && {
          icon: 'ban-outline',
          label: t('members.ban'),
          isDestructive: true,
          onPress: banMember,
        },
      ],
    });
  };
}
