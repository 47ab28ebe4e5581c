import type { Comment, CommentInput } from '@nabura/domain/comments';
import type { ModerationInput } from '@nabura/domain/moderation';
import type { Page } from '@nabura/domain/pagination';

import { baseApi } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

export type NewComment = CommentInput & { contributionId: string };

/** Everything that shows or counts comments. */
const COMMENT_CHANGE_TAGS = [
  'Comment',
  'Contribution',
  'ContributionList',
  'Feed',
  'Flag',
  'Overview',
] as const;

export const commentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listComments: build.infiniteQuery<Page<Comment>, string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: `/contributions/${queryArg}/comments`,
        params: { cursor: pageParam },
      }),
      providesTags: (_data, _error, contributionId) => [{ type: 'Comment', id: contributionId }],
    }),

    createComment: build.mutation<Comment, NewComment>({
      query: ({ contributionId, ...data }) => ({
        method: 'POST',
        url: `/contributions/${contributionId}/comments`,
        data,
      }),
      invalidatesTags: comment =>
        comment
          ? ['Feed', 'ContributionList', { type: 'Contribution', id: comment.contributionId }]
          : [],
    }),

    deleteComment: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/comments/${id}` }),
      invalidatesTags: COMMENT_CHANGE_TAGS,
    }),

    moderateComment: build.mutation<Comment, ModerationInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/comments/${id}/moderation`, data }),
      invalidatesTags: COMMENT_CHANGE_TAGS,
    }),
  }),
});

export const {
  useDeleteCommentMutation,
  useListCommentsInfiniteQuery,
  useModerateCommentMutation,
} = commentsApi;
