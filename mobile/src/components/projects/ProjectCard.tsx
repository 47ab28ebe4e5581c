import type { Project, ProjectInput } from '@nabura/domain/projects';
import { measureZoneDistanceM } from '@nabura/domain/zones';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { usePosition } from '../../hooks/useLocation';
import { joinFacts } from '../../i18n/formatters';
import type { OutboxItem } from '../../offline/outboxItem';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Chevron } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { DeliveryStatus } from '../states/DeliveryStatus';
import { ZoneTile } from '../zones/ZoneTile';
import { ProjectBadges } from './ProjectBadges';

interface CardLayoutProps extends PropsWithChildren {
  project: ProjectInput;
  onPress?: () => void;
}

function CardLayout({ project, onPress, children }: CardLayoutProps) {
  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      <ZoneTile zone={project.zone} />
      <View style={styles.text}>
        <AppText variant="cardTitle">{project.title}</AppText>
        {children}
      </View>
      {onPress && <Chevron />}
    </SurfaceCard>
  );
}

/** A component of its own, so that a new position renders only this line again. */
function ProjectFacts({ project }: { project: Project }) {
  const { t } = useTranslation('projects');
  const { formatDistance, formatNumber } = useFormatters();
  const position = usePosition();
  const distanceM = position && measureZoneDistanceM(position, project.zone);

  return (
    <AppText variant="secondary" color="textMuted">
      {joinFacts(
        t('memberCount', { count: project.memberCount, value: formatNumber(project.memberCount) }),
        distanceM === 0 && t('list.insideZone'),
        !!distanceM && formatDistance(distanceM),
      )}
    </AppText>
  );
}

interface ProjectCardProps {
  project: Project;
  /** Omits the badge that says that the user is a member. */
  isInJoinedList?: boolean;
}

export function ProjectCard({ project, isInJoinedList = false }: ProjectCardProps) {
  const navigation = useNavigation();
  const role = isInJoinedList && project.role === 'member' ? null : project.role;

  return (
    <CardLayout
      project={project}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    >
      <ProjectFacts project={project} />
      <ProjectBadges status={project.status} role={role} isProfessional={project.isProfessional} />
    </CardLayout>
  );
}

export function UnsentProjectCard({ item }: { item: OutboxItem<ProjectInput> }) {
  return (
    <CardLayout project={item.payload}>
      <DeliveryStatus item={item} />
    </CardLayout>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
