import type { Challenge } from '@nabura/domain/challenges';
import { canEditProject, canReactInProject } from '@nabura/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Menu } from '../../components/sheets/MenuSheet';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useDeleteChallengeMutation } from '../../store/challengesApi';
import { useAsyncAction } from '../useAsyncAction';
import { useParticipation } from './useParticipation';
import { useCloseScreen } from '../useCloseScreen';

/** Returns the entries of the challenge's menu. */
export function useChallengeActions(challenge: Challenge): Menu['actions'] {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { askConfirmation } = useSheets();
  const { isParticipating, setParticipation } = useParticipation(challenge);
  const [sendDeletion] = useDeleteChallengeMutation();
  const { id: challengeId, projectId } = challenge;
  const canEdit = canEditProject(challenge.projectAccess);
  const canLeave = isParticipating && canReactInProject(challenge.projectAccess);

  const [leaveChallenge] = useAsyncAction(() => setParticipation(false));

  const [deleteChallenge] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendDeletion(challengeId).unwrap();
      closeScreen();
    }
  });

  return [
    canEdit && {
      icon: 'create-outline',
      label: t('form.editTitle'),
      onPress: () => navigation.navigate('ChallengeForm', { projectId, challengeId }),
    },
    canLeave && { icon: 'exit-outline', label: t('leave'), onPress: leaveChallenge },
    canEdit && {
      icon: 'trash-outline',
      label: t('delete.action'),
      isDestructive: true,
      onPress: deleteChallenge,
    },
  ];
}
