import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { FigureRow } from '../../components/common/FigureRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { BacklogRow } from '../../components/overview/BacklogRow';
import { IdeaStatistics } from '../../components/overview/IdeaStatistics';
import { OverviewSkeleton } from '../../components/overview/OverviewSkeleton';
import { WeeklyActivityChart } from '../../components/overview/WeeklyActivityChart';
import { QueryView } from '../../components/states/QueryView';
import { useFormatters } from '../../hooks/useFormatters';
import { useJoinedProject } from '../../hooks/useJoinedProjects';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetProjectOverviewQuery } from '../../store/moderationApi';

export function ProjectOverviewScreen({ route, navigation }: ScreenProps<'ProjectOverview'>) {
  const { projectId } = route.params;
  const { t } = useTranslation('moderation');
  const { formatNumber } = useFormatters();
  const project = useJoinedProject(projectId);
  const query = useGetProjectOverviewQuery(projectId);
  const refreshControl = useRefreshControl(query.refetch);

  function createFigure(name: 'members' | 'contributions' | 'completed', count: number) {
    return { value: formatNumber(count), label: t(`overview.${name}`, { count }) };
  }

  return (
    <Screen>
      <ScreenHeader title={t('overview.title')} />
      <QueryView query={query} skeleton={<OverviewSkeleton />}>
        {overview => (
          <ScrollContent refreshControl={refreshControl}>
            {project && <AppText variant="heading">{project.title}</AppText>}
            <SurfaceCard>
              <FigureRow
                figures={[
                  createFigure('members', overview.memberCount),
                  createFigure('contributions', overview.contributionCount),
                  createFigure('completed', overview.completedCount),
                ]}
              />
            </SurfaceCard>
            <RowGroup>
              <BacklogRow
                backlog="awaitingReply"
                itemCount={overview.awaitingReplyCount}
                onPress={() =>
                  navigation.navigate('ProjectContributions', { projectId, reviewStatus: 'open' })
                }
              />
              <BacklogRow
                backlog="awaitingModeration"
                itemCount={overview.awaitingModerationCount}
                onPress={() => navigation.navigate('ModerationQueue', { projectId })}
              />
            </RowGroup>
            <Section title={t('overview.activity')}>
              <SurfaceCard>
                <WeeklyActivityChart weeks={overview.weeks} />
              </SurfaceCard>
            </Section>
            <IdeaStatistics overview={overview} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
