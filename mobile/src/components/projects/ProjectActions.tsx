import { canJoinProject } from '@nabura/domain/permissions';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeProjectStatus } from '../../hooks/projects/useChangeProjectStatus';
import { useConfirmMembership } from '../../hooks/projects/useConfirmMembership';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useJoinProjectMutation } from '../../store/projectsApi';
import { spacing } from '../../styles/tokens';
import { Banner } from '../common/Banner';
import { PillButton } from '../common/PillButton';

/** The user's next step in the project, or the reason why there is none. */
export function ProjectActions({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const confirmMembership = useConfirmMembership();
  const [sendJoinRequest] = useJoinProjectMutation();
  const [changeStatus, isChangingStatus] = useChangeProjectStatus(project);
  const projectId = project.id;

  const [joinProject, isJoining] = useAsyncAction(async () => {
    confirmMembership(await sendJoinRequest(projectId).unwrap());
  });

  if (project.isBanned) {
    return (
      <Banner
        tone="danger"
        icon="ban-outline"
        title={t('detail.bannedTitle')}
        message={t('detail.bannedMessage')}
      />
    );
  }

  if (project.status === 'closed') {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        title={t('detail.closedTitle')}
        message={t('statusDescriptions.closed')}
      />
    );
  }

  if (project.status === 'draft') {
    return (
      <>
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('detail.draftTitle')}
          message={t('statusDescriptions.draft')}
        />
        <PillButton
          label={t('statusChanges.active.confirm')}
          isLoading={isChangingStatus}
          onPress={() => changeStatus('active')}
        />
      </>
    );
  }

  if (canJoinProject(project)) {
    return (
      <PillButton label={t('common:actions.join')} isLoading={isJoining} onPress={joinProject} />
    );
  }

  return (
    <View style={styles.buttons}>
      <PillButton
        icon="add"
        label={t('detail.contribute')}
        onPress={() => navigation.navigate('ContributionForm', { projectId })}
        style={styles.button}
      />
      <PillButton
        variant="secondary"
        icon="person-add-outline"
        label={t('detail.invite')}
        onPress={() => navigation.navigate('Invite', { projectId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
