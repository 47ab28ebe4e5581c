import type { Contribution } from '@nabura/domain/contributions';
import { useMemo } from 'react';

import type { QueryState } from '../../components/states/QueryView';
import { useGetContributionQuery } from '../../store/contributionsApi';
import { contributionKind } from '../../store/outbox/contributionKinds';
import { useOutboxItem } from '../useOutbox';
import { useUnsentContributions } from './useUnsentContributions';

/** Returns one contribution from the outbox or the server, with any unsent edit applied. */
export function useContribution(contributionId: string): QueryState<Contribution> {
  const unsentContribution = useUnsentContributions().find(({ id }) => id === contributionId);
  const unsentInput = useOutboxItem(contributionKind, contributionId)?.payload.input;
  const query = useGetContributionQuery(contributionId, { skip: !!unsentContribution });

  const editedContribution = useMemo(
    () => query.currentData && { ...query.currentData, ...unsentInput },
    [query.currentData, unsentInput],
  );

  if (unsentContribution) {
    return { currentData: unsentContribution, isError: false, refetch: () => undefined };
  }
  return { ...query, currentData: editedContribution };
}
