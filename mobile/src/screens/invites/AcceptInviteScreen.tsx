import type { Project } from '@nabura/domain/projects';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { hasFailureCode } from '../../api/failures';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyView } from '../../components/states/EmptyView';
import { ErrorView } from '../../components/states/ErrorView';
import { DetailSkeleton } from '../../components/states/Skeletons';
import { useConfirmMembership } from '../../hooks/projects/useConfirmMembership';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useAcceptInviteMutation } from '../../store/invitesApi';

const REFUSAL_CODES = ['invite_invalid', 'project_closed', 'user_banned'] as const;

/** Accepts the invite and then gives way to Project detail. */
export function AcceptInviteScreen({ navigation, route }: ScreenProps<'AcceptInvite'>) {
  const { t } = useTranslation(['invites', 'common', 'errors']);
  const confirmMembership = useConfirmMembership();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [acceptInvite, { data: project, error }] = useAcceptInviteMutation();
  const { code } = route.params;

  // `isOnline` is a dependency so that a reconnection tries again.
  useEffect(() => {
    void acceptInvite(code);
  }, [acceptInvite, code, isOnline]);

  const openProject = useEffectEvent((joinedProject: Project) => {
    confirmMembership(joinedProject);
    navigation.replace('ProjectDetail', { projectId: joinedProject.id });
  });
  useEffect(() => {
    if (project && isFocused) {
      openProject(project);
    }
  }, [project, isFocused]);

  function renderContent() {
    if (!error) {
      return <DetailSkeleton />;
    }

    const refusalCode = REFUSAL_CODES.find(failureCode => hasFailureCode(error, failureCode));
    if (!refusalCode) {
      return <ErrorView error={error} onRetry={() => acceptInvite(code)} />;
    }

    return (
      <EmptyView
        icon="mail-open-outline"
        tone="neutral"
        title={t('errors:invite_invalid')}
        message={t(refusalCode === 'invite_invalid' ? 'invalid.message' : `errors:${refusalCode}`)}
        action={{
          label: t('common:actions.findProject'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }),
        }}
      >
        <PillButton
          variant="text"
          label={t('invalid.changeCode')}
          onPress={() => navigation.replace('InviteEntry', { code })}
        />
      </EmptyView>
    );
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
