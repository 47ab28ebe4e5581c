import type { ContributionInput } from '@nabura/domain/contributions';

import type { OutboxEntry } from '../../offline/outboxItem';
import { commentsApi } from '../commentsApi';
import type { NewComment } from '../commentsApi';
import {
  appendToCachedComments,
  cacheContribution,
  prependToCachedFeeds,
  updateCachedCounts,
} from '../contributionCache';
import { contributionsApi } from '../contributionsApi';
import type { LikeChoice } from '../contributionsApi';
import type { OutboxKind } from './outboxKind';

const { createContribution, setLike, updateContribution } = contributionsApi.endpoints;
const { createComment } = commentsApi.endpoints;

/** No component reads the result of these mutations, so the store need not keep it. */
const UNTRACKED = { track: false };

export interface ContributionPayload {
  input: ContributionInput;
  projectTitle: string;
  /**
   * `upsert` is an edit of an unsent contribution. An earlier attempt whose response was lost may
   * have stored the previous version.
   */
  operation: 'create' | 'upsert' | 'update';
}

export function createContributionEntry(
  payload: ContributionPayload,
): OutboxEntry<ContributionPayload> {
  const { id, title, photoKeys } = payload.input;
  return { id, title, payload, photoIds: photoKeys };
}

export const contributionKind: OutboxKind<ContributionPayload> = {
  name: 'contribution',
  category: 'contribution',
  getEditTarget: item => ({ name: 'ContributionForm', params: { contributionId: item.id } }),
  getDeletionPath: ({ id, payload }) =>
    payload.operation === 'update' ? undefined : `/contributions/${id}`,

  async sendPayload(payload, { dispatch, resolvePhotoKey }) {
    const input = { ...payload.input, photoKeys: payload.input.photoKeys.map(resolvePhotoKey) };

    if (payload.operation !== 'update') {
      const contribution = await dispatch(createContribution.initiate(input, UNTRACKED)).unwrap();
      dispatch(cacheContribution(contribution));
      dispatch(prependToCachedFeeds(contribution));
    }
    if (payload.operation !== 'create') {
      const contribution = await dispatch(updateContribution.initiate(input, UNTRACKED)).unwrap();
      dispatch(cacheContribution(contribution));
    }
  },
};

export const commentKind: OutboxKind<NewComment> = {
  name: 'comment',
  category: 'comment',
  getEditTarget: item => ({ name: 'UnsentComment', params: { commentId: item.id } }),
  getDeletionPath: item => `/comments/${item.id}`,

  async sendPayload(newComment, { dispatch }) {
    const comment = await dispatch(createComment.initiate(newComment, UNTRACKED)).unwrap();
    dispatch(appendToCachedComments(comment));
  },
};

/** A contribution has one like item, so only the last choice is sent. */
export function getLikeItemId(contributionId: string): string {
  return `like:${contributionId}`;
}

export const likeKind: OutboxKind<LikeChoice> = {
  name: 'like',
  category: 'choice',

  async sendPayload(choice, { dispatch }) {
    const likeState = await dispatch(setLike.initiate(choice, UNTRACKED)).unwrap();
    dispatch(updateCachedCounts(choice.contributionId, likeState));
  },
};

export const CONTRIBUTION_KINDS: OutboxKind[] = [contributionKind, commentKind, likeKind];
