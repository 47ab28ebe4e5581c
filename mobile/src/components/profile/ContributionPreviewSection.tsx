import type { ContributionSummary } from '@nabura/domain/contributions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListContributionsInfiniteQuery } from '../../store/contributionsApi';
import { listPagedItems, removeDuplicateItems } from '../../store/paging';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { ContributionPreviewRow } from '../contributions/ContributionPreviewRow';
import { SectionPlaceholder } from '../states/SectionPlaceholder';

interface ContributionPreviewSectionProps {
  title: string;
  /** The route that lists the contributions. */
  path: string;
  rowCount: number;
  leadingItems?: ContributionSummary[];
  emptyRow: ReactElement;
  onSeeAll: () => void;
}

export function ContributionPreviewSection(props: ContributionPreviewSectionProps) {
  const { title, path, rowCount, leadingItems = [], emptyRow, onSeeAll } = props;
  const { t } = useTranslation();
  const { currentData, isError, refetch } = useListContributionsInfiniteQuery({ path });
  const contributions = removeDuplicateItems([...leadingItems, ...listPagedItems(currentData)]);

  if (contributions.length > 0) {
    return (
      <Section title={title} action={{ label: t('actions.seeAll'), onPress: onSeeAll }}>
        <RowGroup>
          {contributions.slice(0, rowCount).map(contribution => (
            <ContributionPreviewRow key={contribution.id} contribution={contribution} />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section title={title}>
      {currentData && <RowGroup>{emptyRow}</RowGroup>}
      {!currentData && <SectionPlaceholder isError={isError} onRetry={refetch} />}
    </Section>
  );
}
