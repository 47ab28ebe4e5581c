import type { Comment, CommentInput } from '@nabura/domain/comments';
import type { Page, PageQuery } from '@nabura/domain/pagination';
import { canDeleteContent, canReadContent } from '@nabura/domain/permissions';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createPage, decodeCursor, getCreationCursor, timeCursorSchema } from '../pagination';
import type { ContributionAccess } from '../repositories/contributionSql';
import { assertFound } from './assertions';
import { assertCanReactToContribution, assertCanReadContribution } from './contentAssertions';
import { assertSameCreator } from './creation';
import type { Creation } from './creation';

/** Throws `not_found` unless the user may read both the comment and its contribution. */
export async function getCommentWithContribution(
  { repositories }: Dependencies,
  userId: string,
  id: string,
): Promise<{ comment: Comment; contribution: ContributionAccess }> {
  const comment = await repositories.comments.findById(id);
  assertFound(comment && comment.status !== 'deleted', 'Comment');

  const contribution = await repositories.contributions.findAccess(comment.contributionId, userId);
  assertFound(contribution, 'Comment');
  const isReadable = [contribution, comment].every(content =>
    canReadContent(content, contribution.projectAccess, userId),
  );
  assertFound(isReadable, 'Comment');

  return { comment: { ...comment, status: comment.status }, contribution };
}

export async function listComments(
  { repositories }: Dependencies,
  userId: string,
  contributionId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const thread = await repositories.comments.findThread(contributionId, userId, cursor);
  assertCanReadContribution(thread, userId);

  return createPage(thread.comments, getCreationCursor);
}

export async function createComment(
  dependencies: Dependencies,
  userId: string,
  contributionId: string,
  input: CommentInput,
): Promise<Creation<Comment>> {
  const { clock, realtime, repositories } = dependencies;

  const now = getTimestamp(clock);
  const result = await repositories.comments.insertIfAllowed(contributionId, input, userId, now);
  if (result?.comment) {
    const { projectId, comment, commentCount } = result;
    const commentId = comment.id;
    realtime.publish({ type: 'comment.added', projectId, contributionId, commentId, commentCount });
    return { resource: comment, isNew: true };
  }

  const stored = await repositories.comments.findById(input.id);
  if (!stored) {
    assertCanReactToContribution(result, userId);
  }
  assertSameCreator(stored?.contributionId === contributionId ? stored.authorId : null, userId);

  const { comment } = await getCommentWithContribution(dependencies, userId, input.id);
  return { resource: comment, isNew: false };
}

/** The author can repeat the request, and can delete a comment on a hidden contribution. */
export async function deleteComment(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  const { clock, repositories } = dependencies;
  const comment = await repositories.comments.findById(id);
  if (!comment || !canDeleteContent(comment, userId)) {
    await getCommentWithContribution(dependencies, userId, id);
    throw new ApiError('forbidden', 'Only the author can delete a comment');
  }

  await repositories.comments.delete(id, getTimestamp(clock));
}
