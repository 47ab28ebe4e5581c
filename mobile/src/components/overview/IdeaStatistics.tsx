import { IDEA_THEMES } from '@nabura/domain/contributions';
import type { ProjectOverview } from '@nabura/domain/overview';
import { useTranslation } from 'react-i18next';

import { ChartBar } from '../common/ChartBar';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SurfaceCard } from '../common/SurfaceCard';
import { CONTRIBUTION_APPEARANCES } from '../contributions/appearances';
import { ContributionPreviewRow } from '../contributions/ContributionPreviewRow';

/** The ideas by theme and the most liked ones. */
export function IdeaStatistics({ overview }: { overview: ProjectOverview }) {
  const { ideaCountsByTheme: counts, topIdeas } = overview;
  const { t } = useTranslation(['moderation', 'contributions']);
  const ideaCount = IDEA_THEMES.reduce((sum, theme) => sum + counts[theme], 0);
  const rankedThemes = [...IDEA_THEMES].sort((first, second) => counts[second] - counts[first]);

  if (ideaCount === 0) {
    return (
      <ListCard
        leading={<IconTile {...CONTRIBUTION_APPEARANCES.idea} />}
        title={t('overview.noIdeasTitle')}
        subtitle={t('overview.noIdeasMessage')}
      />
    );
  }

  return (
    <>
      <Section title={t('overview.themes')}>
        <SurfaceCard>
          {rankedThemes.map(theme => (
            <ChartBar
              key={theme}
              label={t(`contributions:themes.${theme}`)}
              count={counts[theme]}
              totalCount={ideaCount}
            />
          ))}
        </SurfaceCard>
      </Section>
      <Section title={t('overview.topIdeas')}>
        <RowGroup>
          {topIdeas.map(idea => (
            <ContributionPreviewRow key={idea.id} contribution={idea} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
