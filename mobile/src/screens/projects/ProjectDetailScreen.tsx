import { canModerateProject, isOrganiser } from '@nabura/domain/permissions';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProjectChallengeSection } from '../../components/challenges/ProjectChallengeSection';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { PillButton } from '../../components/common/PillButton';
import { ProjectContributionSection } from '../../components/contributions/ProjectContributionSection';
import { ProjectEventSection } from '../../components/events/ProjectEventSection';
import { FloatingHeader } from '../../components/layout/FloatingHeader';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ProjectActions } from '../../components/projects/ProjectActions';
import { ProjectBadges } from '../../components/projects/ProjectBadges';
import { ProjectDescription } from '../../components/projects/ProjectDescription';
import { ProjectFigures } from '../../components/projects/ProjectFigures';
import { ProjectQuestionnaireSection } from '../../components/questionnaires/ProjectQuestionnaireSection';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { ZoneMap } from '../../components/zones/ZoneMap';
import { useLeaveProject } from '../../hooks/projects/useLeaveProject';
import { useTagRefreshControl } from '../../hooks/projects/useTagRefreshControl';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import { useJoinedProject } from '../../hooks/useJoinedProjects';
import { useProjectSubscription } from '../../hooks/useRealtime';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetProjectQuery } from '../../store/projectsApi';
import { sizes, spacing } from '../../styles/tokens';
import { MenuButton } from '../../components/common/MenuButton';
import type { Menu } from '../../components/sheets/MenuSheet';

/** The height of the map below the status bar. */
const MAP_HEIGHT = 190;

/** Keeps the zone clear of the header's buttons. */
const BUTTON_CLEARANCE = sizes.touchTarget + spacing.xl;
const MAP_PADDING = { left: BUTTON_CLEARANCE, right: BUTTON_CLEARANCE, bottom: spacing.xl };

function ProjectDetail({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'invites']);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { isPastHero, handleScroll } = useHeroScroll(top + MAP_HEIGHT);
  const [leaveProject] = useLeaveProject(project);
  const refreshControl = useTagRefreshControl([
    'Project',
    'Questionnaire',
    'Challenge',
    'Event',
    'ContributionList',
  ]);
  const { id: projectId, status, role, isProfessional } = project;

  function openTools() {
    navigation.navigate('ProjectTools', { projectId });
  }

  const menuActions: Menu['actions'] = [
    {
      icon: 'share-outline',
      label: t('invites:projectLink.title'),
      onPress: () => navigation.navigate('ProjectLink', { projectId }),
    },
    canModerateProject(project) && {
      icon: 'construct-outline',
      label: t('tools.title'),
      onPress: openTools,
    },
    role !== null && {
      icon: 'exit-outline',
      label: t('leave.action'),
      isDestructive: true,
      onPress: leaveProject,
    },
  ];

  const map = (
    <View style={{ height: top + MAP_HEIGHT }}>
      <ZoneMap zone={project.zone} padding={{ ...MAP_PADDING, top: top + spacing.md }} />
    </View>
  );

  return (
    <>
      <ScrollContent hero={map} onScroll={handleScroll} refreshControl={refreshControl}>
        <OfflineBanner isInline />
        <ProjectBadges status={status} role={role} isProfessional={isProfessional} />
        <AppText role="heading" variant="heading">
          {project.title}
        </AppText>
        {!!project.description && <ProjectDescription description={project.description} />}
        <ProjectFigures project={project} />
        <ProjectActions project={project} />
        {canModerateProject(project) && (
          <ListCard
            leading={<IconTile icon="construct-outline" />}
            title={t('tools.title')}
            subtitle={t('tools.summary')}
            onPress={openTools}
          />
        )}
        <ProjectQuestionnaireSection project={project} />
        <ProjectChallengeSection project={project} />
        <ProjectEventSection project={project} />
        <ProjectContributionSection project={project} />
        {role !== null && !isOrganiser(project) && (
          <PillButton variant="text" isCompact label={t('leave.action')} onPress={leaveProject} />
        )}
      </ScrollContent>
      <FloatingHeader isOpaque={isPastHero} title={project.title}>
        <MenuButton variant="floating" title={project.title} actions={menuActions} />
      </FloatingHeader>
    </>
  );
}

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { projectId } = route.params;
  const query = useGetProjectQuery(projectId);
  const joinedProject = useJoinedProject(projectId);
  const currentData = query.currentData ?? joinedProject;
  useProjectSubscription([currentData?.id]);

  return (
    <Screen>
      <QueryView query={{ ...query, currentData }} placeholderHeader={<ScreenHeader />}>
        {project => <ProjectDetail project={project} />}
      </QueryView>
    </Screen>
  );
}
