import { useTranslation } from 'react-i18next';

import { useJoinedProjects } from '../../hooks/useJoinedProjects';
import { useOutboxItems } from '../../hooks/useOutbox';
import { projectKind } from '../../store/outbox/projectKinds';
import { Section } from '../common/Section';
import { ProjectCard } from './ProjectCard';
import { OutboxItemCard } from '../outbox/OutboxItemCard';

/** Unsent projects come first and closed projects last. */
export function JoinedProjectSection() {
  const { t } = useTranslation('projects');
  const projects = useJoinedProjects() ?? [];
  const unsentItems = useOutboxItems(projectKind).filter(item =>
    projects.every(project => project.id !== item.id),
  );

  if (projects.length === 0 && unsentItems.length === 0) {
    return null;
  }

  const openProjects = projects.filter(project => project.status !== 'closed');
  const closedProjects = projects.filter(project => project.status === 'closed');

  return (
    <Section title={t('list.joined')}>
      {unsentItems.map(item => (
        <OutboxItemCard key={item.id} item={item} />
      ))}
      {[...openProjects, ...closedProjects].map(project => (
        <ProjectCard key={project.id} project={project} isInJoinedList />
      ))}
    </Section>
  );
}
