import type { Comment } from '@nabura/domain/comments';
import type { Contribution, ContributionSummary } from '@nabura/domain/contributions';

import { commentsApi } from './commentsApi';
import { contributionsApi } from './contributionsApi';
import { feedApi } from './feedApi';
import { listPagedItems } from './paging';
import type { PagedData } from './paging';
import type { AppThunk } from './store';

type Counts = Partial<Pick<ContributionSummary, 'likeCount' | 'isLiked' | 'commentCount'>>;

function findItem<Item extends { id: string }>(data: PagedData<Item>, id: string) {
  return listPagedItems(data).find(item => item.id === id);
}

/** Changes the counts of one contribution in every cached result, without a request. */
export function updateCachedCounts(id: string, counts: Counts): AppThunk {
  function updateList(data: PagedData<{ id: string }>) {
    Object.assign(findItem(data, id) ?? {}, counts);
  }

  return (dispatch, getState) => {
    const { util } = contributionsApi;

    dispatch(util.updateQueryData('getContribution', id, data => void Object.assign(data, counts)));
    for (const type of feedApi.util.selectCachedArgsForQuery(getState(), 'getFeed')) {
      dispatch(feedApi.util.updateQueryData('getFeed', type, updateList));
    }
    for (const request of util.selectCachedArgsForQuery(getState(), 'listContributions')) {
      dispatch(util.updateQueryData('listContributions', request, updateList));
    }
  };
}

export function cacheContribution(contribution: Contribution) {
  return contributionsApi.util.upsertQueryEntries([
    { endpointName: 'getContribution', arg: contribution.id, value: contribution },
  ]);
}

/** Keeps a new contribution in the feed between leaving the outbox and the next refetch. */
export function prependToCachedFeeds(contribution: Contribution): AppThunk {
  return dispatch => {
    for (const type of [null, contribution.type]) {
      dispatch(
        feedApi.util.updateQueryData('getFeed', type, data => {
          if (!findItem(data, contribution.id)) {
            data.pages[0]?.items.unshift(contribution);
          }
        }),
      );
    }
  };
}

export function appendToCachedComments(comment: Comment) {
  return commentsApi.util.updateQueryData('listComments', comment.contributionId, data => {
    if (!findItem(data, comment.id)) {
      data.pages.at(-1)?.items.push(comment);
    }
  });
}
