import type { Member } from '@nabura/domain/members';
import type { MembershipRole } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useSheets } from '../../components/sheets/SheetProvider';
import {
  useRemoveMemberMutation,
  useSetBanMutation,
  useUpdateMemberMutation,
} from '../../store/membersApi';
import { useAsyncAction } from '../useAsyncAction';
import { usePersonName } from '../usePersonName';

/** The changes that an organiser can make to a membership, with their confirmations. */
export function useMemberActions(projectId: string, member: Member) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const [updateMember] = useUpdateMemberMutation();
  const [sendRemoval] = useRemoveMemberMutation();
  const [setBan] = useSetBanMutation();
  const name = usePersonName(member);
  const memberKey = { projectId, userId: member.id };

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

  const [banMember] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('members.banTitle', { name }),
      message: t('members.banMessage'),
      confirmLabel: t('members.ban'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setBan({ ...memberKey, isBanned: true }).unwrap();
      showToast(t('members.banned', { name }));
    }
  });

  return { changeRole, changeOwnRole, removeMember, banMember };
}
