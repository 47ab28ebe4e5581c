import { canJoinProject } from '@nabura/domain/permissions';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListContributionsInfiniteQuery } from '../../store/contributionsApi';
import { listPagedItems } from '../../store/paging';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { Section } from '../common/Section';
import { SurfaceCard } from '../common/SurfaceCard';
import { SectionPlaceholder } from '../states/SectionPlaceholder';
import { ContributionRow } from './ContributionRow';

const PREVIEW_COUNT = 3;

/** A project's most liked contributions, with the way to all of them and to a new one. */
export function ProjectContributionSection({ project }: { project: Project }) {
  const { t } = useTranslation(['contributions', 'common']);
  const navigation = useNavigation();
  const projectId = project.id;

  const { currentData, isError, refetch } = useListContributionsInfiniteQuery({
    path: `/projects/${projectId}/contributions`,
    params: { sort: 'likes' },
  });
  const contributions = listPagedItems(currentData).slice(0, PREVIEW_COUNT);

  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('ProjectContributions', { projectId, sort: 'likes' }),
  };

  return (
    <Section
      title={t('list.title')}
      action={project.contributionCount > 0 ? seeAllAction : undefined}
    >
      {!currentData && <SectionPlaceholder isError={isError} onRetry={refetch} />}
      {contributions.length > 0 && (
        <SurfaceCard>
          {contributions.map(contribution => (
            <ContributionRow key={contribution.id} contribution={contribution} />
          ))}
        </SurfaceCard>
      )}
      {currentData && contributions.length === 0 && (
        <AppText color="textMuted">{t('list.emptyProject')}</AppText>
      )}
      {canJoinProject(project) && (
        <PillButton
          variant="secondary"
          icon="add"
          label={t('form.createTitle')}
          onPress={() => navigation.navigate('ContributionForm', { projectId })}
        />
      )}
    </Section>
  );
}
