import { useTranslation } from 'react-i18next';

import { listPagedItems } from '../../store/paging';
import { useSearchProjectsInfiniteQuery } from '../../store/projectsApi';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { ContributionList } from '../contributions/ContributionList';
import { ProjectCard } from '../projects/ProjectCard';
import { EmptyView } from '../states/EmptyView';

const MAX_PROJECT_COUNT = 5;

export function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation(['search', 'common', 'contributions']);
  const { currentData } = useSearchProjectsInfiniteQuery({ q: searchText });
  const projects = listPagedItems(currentData).slice(0, MAX_PROJECT_COUNT);
  const hasProjects = projects.length > 0;
  const emptyMessage = t('empty.message', { text: searchText });

  const projectSection = (
    <>
      <Section title={t('common:tabs.Projects')}>
        {projects.map(project => (
          <ProjectCard key={project.id} project={project} />
        ))}
      </Section>
      <Section title={t('contributions:list.title')} />
    </>
  );

  return (
    <ContributionList
      path="/contributions/search"
      params={{ q: searchText }}
      header={hasProjects ? projectSection : undefined}
      emptyView={
        hasProjects ? (
          <AppText color="textMuted">{emptyMessage}</AppText>
        ) : (
          <EmptyView icon="search-outline" title={t('empty.title')} message={emptyMessage} />
        )
      }
    />
  );
}
