import type { Project } from '@nabura/domain/projects';
import { measureZoneDistanceM } from '@nabura/domain/zones';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { usePosition } from '../../hooks/useLocation';
import { joinFacts } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Chevron } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { ZoneTile } from '../zones/ZoneTile';
import { ProjectBadges } from './ProjectBadges';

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
    <SurfaceCard
      style={styles.card}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    >
      <ZoneTile zone={project.zone} />
      <View style={styles.text}>
        <AppText variant="cardTitle">{project.title}</AppText>
        <ProjectFacts project={project} />
        <ProjectBadges
          status={project.status}
          role={role}
          isProfessional={project.isProfessional}
        />
      </View>
      <Chevron />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
