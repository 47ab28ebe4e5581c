import { formatInviteCode } from '@nabura/domain/invites';
import type { Invite } from '@nabura/domain/invites';
import { canParticipateInProject } from '@nabura/domain/permissions';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { PillButton } from '../../components/common/PillButton';
import { QrCodeCard, QrCodeCardSkeleton } from '../../components/invites/QrCodeCard';
import { Footer } from '../../components/layout/Footer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ProjectScreen } from '../../components/projects/ProjectScreen';
import { QueryView } from '../../components/states/QueryView';
import { usePlatform } from '../../context/PlatformContext';
import { useRevokeInvite } from '../../hooks/invites/useRevokeInvite';
import { useShareableInvite } from '../../hooks/invites/useShareableInvite';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routeTypes';

function InviteDetail({ project, invite }: { project: Project; invite: Invite }) {
  const { t } = useTranslation('invites');
  const navigation = useNavigation();
  const { sharing } = usePlatform();
  const { formatDate } = useFormatters();
  const { code, url, expiresAt } = invite;
  const [revokeInvite] = useRevokeInvite(code);
  const [shareInvite] = useAsyncAction(() =>
    sharing.shareMessage(t('shareMessage', { project: project.title, url, code })),
  );

  return (
    <>
      <ScrollContent>
        <QrCodeCard project={project} url={url}>
          <AppText selectable variant="title" color="link" align="center">
            {formatInviteCode(code)}
          </AppText>
        </QrCodeCard>
        <AppText variant="secondary" color="textMuted" align="center">
          {t('explanation', { date: formatDate(expiresAt, { month: 'long' }) })}
        </AppText>
        <ListCard
          leading={<IconTile icon="print-outline" />}
          title={t('projectLink.question')}
          subtitle={t('projectLink.summary')}
          onPress={() => navigation.navigate('ProjectLink', { projectId: project.id })}
        />
        <PillButton variant="text" isCompact label={t('revoke.replace')} onPress={revokeInvite} />
      </ScrollContent>
      <Footer>
        <PillButton icon="share-outline" label={t('share')} onPress={shareInvite} />
      </Footer>
    </>
  );
}

function InviteLoader({ project }: { project: Project }) {
  const query = useShareableInvite(project.id);

  return (
    <QueryView query={query} skeleton={<QrCodeCardSkeleton />}>
      {invite => <InviteDetail project={project} invite={invite} />}
    </QueryView>
  );
}

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { t } = useTranslation('invites');
  const { projectId } = route.params;

  const header = (
    <ScreenHeader title={t('title')}>
      <IconButton
        variant="plain"
        icon="list-outline"
        label={t('list.title')}
        onPress={() => navigation.navigate('InviteList', { projectId })}
      />
    </ScreenHeader>
  );

  return (
    <ProjectScreen
      projectId={projectId}
      isAllowed={canParticipateInProject}
      header={header}
      skeleton={<QrCodeCardSkeleton />}
    >
      {project => <InviteLoader project={project} />}
    </ProjectScreen>
  );
}
