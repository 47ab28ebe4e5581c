import { canBanPerson, listAssignableRoles } from '@nabura/domain/members';
import type { Member } from '@nabura/domain/members';
import { canEditProject } from '@nabura/domain/permissions';
import type { MembershipRole, Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useAccount } from '../../context/AccountContext';
import { useRemoveMemberMutation, useUpdateMemberMutation } from '../../store/membersApi';
import { useAsyncAction } from '../useAsyncAction';
import { usePersonName } from '../usePersonName';
import { useBanPerson } from './useBanPerson';

/** Returns a function that opens the organiser's menu for `member`. */
export function useMemberMenu(project: Project, member: Member): () => void {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { askConfirmation, showMenu, showOptions } = useSheets();
  const { showToast } = useToast();
  const [updateMember] = useUpdateMemberMutation();
  const [sendRemoval] = useRemoveMemberMutation();
  const [banPerson] = useAsyncAction(useBanPerson(project.id));
  const name = usePersonName(member);
  const memberKey = { projectId: project.id, userId: member.id };
  const isCurrentUser = member.id === userId;

  const [changeRole] = useAsyncAction(async (role: MembershipRole) => {
    await updateMember({ ...memberKey, role }).unwrap();
    showToast(t('members.roleChanged', { name, role: t(`roles.${role}`) }));
  });

  const [changeOwnRole] = useAsyncAction(async (role: MembershipRole) => {
    const confirmation = {
      title: t('members.stepDownTitle'),
      message: t('members.stepDownMessage'),
      confirmLabel: t('members.stepDown'),
      isDestructive: true,
    };
    if (role !== member.role && (await askConfirmation(confirmation))) {
      await updateMember({ ...memberKey, role }).unwrap();
      navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true });
    }
  });

  const [removeMember] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('members.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRemoval(memberKey).unwrap();
      showToast(t('members.removed', { name }));
    }
  });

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
          label: t('members.viewProfile'),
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
          onPress: () => banPerson(member),
        },
      ],
    });
  };
}
