import type { Invite } from '@nabura/domain/invites';
import { DAY_MS } from '@nabura/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { QueryState } from '../../components/states/QueryView';
import { usePlatform } from '../../context/PlatformContext';
import { useCreateInviteMutation, useListInvitesInfiniteQuery } from '../../store/invitesApi';
import { listPagedItems } from '../../store/paging';

/** An invite that expires sooner would leave its recipient too little time. */
const MIN_REMAINING_LIFETIME_MS = 14 * DAY_MS;

/** Returns the user's newest invite to the project, and creates one when there is no recent one. */
export function useShareableInvite(projectId: string): QueryState<Invite> {
  const { clock } = usePlatform();
  const isFocused = useIsFocused();
  const listQuery = useListInvitesInfiniteQuery({ projectId, ownOnly: true });
  const [createInvite, creation] = useCreateInviteMutation();

  // The invite created here counts in any case, since the device's clock may be wrong.
  const invite = listPagedItems(listQuery.currentData).find(
    ({ code, expiresAt }) =>
      code === creation.data?.code ||
      Date.parse(expiresAt) - clock.getTimeMs() > MIN_REMAINING_LIFETIME_MS,
  );
  const needsInvite = isFocused && !invite && listQuery.isSuccess && !listQuery.isFetching;

  const requestInvite = useEffectEvent(() => creation.isLoading || createInvite(projectId));
  useEffect(() => {
    if (needsInvite) {
      void requestInvite();
    }
  }, [needsInvite]);

  return {
    currentData: invite,
    error: listQuery.error ?? creation.error,
    isError: listQuery.isError || creation.isError,
    refetch: listQuery.refetch,
  };
}
