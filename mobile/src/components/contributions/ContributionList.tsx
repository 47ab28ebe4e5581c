import type { ContributionSummary } from '@nabura/domain/contributions';
import type { ReactElement } from 'react';

import { useListContributionsInfiniteQuery } from '../../store/contributionsApi';
import type { ContributionListRequest } from '../../store/contributionsApi';
import { PagedList } from '../layout/PagedList';
import { ContributionCard } from './ContributionCard';
import { ContributionListSkeleton } from './ContributionListSkeleton';

interface ContributionListProps extends ContributionListRequest {
  emptyView: ReactElement;
  header?: ReactElement;
  leadingItems?: ContributionSummary[];
}

function renderContribution({ item }: { item: ContributionSummary }) {
  return <ContributionCard contribution={item} />;
}

export function ContributionList({ path, params, header, ...listProps }: ContributionListProps) {
  const query = useListContributionsInfiniteQuery({ path, params });

  return (
    <PagedList
      query={query}
      renderItem={renderContribution}
      skeleton={<ContributionListSkeleton />}
      ListHeaderComponent={header}
      {...listProps}
    />
  );
}
