import type { Comment } from '@nabura/domain/comments';
import type { Contribution } from '@nabura/domain/contributions';
import type { ModerationInput } from '@nabura/domain/moderation';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import type { ContributionAccess } from '../repositories/contributionSql';
import { assertCanModerateProject } from './assertions';
import { getCommentWithContribution } from './comments';
import { getContribution } from './contributions';

interface ModeratedContent<Content> {
  targetType: 'contribution' | 'comment';
  content: Content;
  contributionId: string;
  contribution: ContributionAccess;
}

/** Sets the status, tells the author of a change, and resolves the flags on the content. */
async function applyModeration<Content extends Contribution | Comment>(
  { clock, runTransaction }: Dependencies,
  userId: string,
  { status, reason }: ModerationInput,
  { targetType, content, contributionId, contribution }: ModeratedContent<Content>,
): Promise<Content> {
  assertCanModerateProject(contribution.projectAccess);
  const moderationReason = status === 'hidden' && reason ? reason : null;

  await runTransaction(async ({ comments, contributions, flags, notifications }) => {
    const repository = targetType === 'comment' ? comments : contributions;
    await repository.moderate(content.id, status, moderationReason);
    if (status !== content.status) {
      await notifications.insertForUser({
        kind: status === 'hidden' ? `${targetType}_hidden` : `${targetType}_restored`,
        userId: content.authorId,
        subjectId: contributionId,
        body: moderationReason,
        actorId: userId,
        createdAt: getTimestamp(clock),
      });
    }
    await flags.resolve(contribution.projectId, { targetType, targetId: content.id });
  });

  return { ...content, status, moderationReason };
}

export async function moderateContribution(
  dependencies: Dependencies,
  userId: string,
  id: string,
  input: ModerationInput,
): Promise<Contribution> {
  const contribution = await getContribution(dependencies, userId, id);
  return applyModeration(dependencies, userId, input, {
    targetType: 'contribution',
    content: contribution,
    contributionId: id,
    contribution,
  });
}

export async function moderateComment(
  dependencies: Dependencies,
  userId: string,
  id: string,
  input: ModerationInput,
): Promise<Comment> {
  const { comment, contribution } = await getCommentWithContribution(dependencies, userId, id);
  return applyModeration(dependencies, userId, input, {
    targetType: 'comment',
    content: comment,
    contributionId: comment.contributionId,
    contribution,
  });
}
