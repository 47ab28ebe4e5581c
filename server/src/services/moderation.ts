import type { Comment } from '@nabura/domain/comments';
import type { Contribution } from '@nabura/domain/contributions';
import type { ModerationInput } from '@nabura/domain/moderation';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { assertCanModerateProject } from './assertions';
import { getCommentWithContribution } from './comments';
import { getContribution } from './contributions';

function getModerationReason({ status, reason }: ModerationInput): string | null {
  return status === 'hidden' && reason ? reason : null;
}

export async function moderateContribution(
  dependencies: Dependencies,
  userId: string,
  id: string,
  input: ModerationInput,
): Promise<Contribution> {
  const contribution = await getContribution(dependencies, userId, id);
  assertCanModerateProject(contribution.projectAccess);

  const moderationReason = getModerationReason(input);
  await dependencies.runTransaction(async transaction => {
    await transaction.contributions.moderate(id, input.status, moderationReason);
    if (input.status !== contribution.status) {
      await transaction.notifications.insertForUser({
        kind: input.status === 'hidden' ? 'contribution_hidden' : 'contribution_restored',
        userId: contribution.authorId,
        subjectId: id,
        body: moderationReason,
        actorId: userId,
        createdAt: getTimestamp(dependencies.clock),
      });
    }
    await transaction.flags.resolve(contribution.projectId, {
      targetType: 'contribution',
      targetId: id,
    });
  });

  return { ...contribution, status: input.status, moderationReason };
}

export async function moderateComment(
  dependencies: Dependencies,
  userId: string,
  id: string,
  input: ModerationInput,
): Promise<Comment> {
  const { comment, contribution } = await getCommentWithContribution(dependencies, userId, id);
  assertCanModerateProject(contribution.projectAccess);

  const moderationReason = getModerationReason(input);
  await dependencies.runTransaction(async transaction => {
    await transaction.comments.moderate(id, input.status, moderationReason);
    if (input.status !== comment.status) {
      await transaction.notifications.insertForUser({
        kind: input.status === 'hidden' ? 'comment_hidden' : 'comment_restored',
        userId: comment.authorId,
        subjectId: comment.contributionId,
        body: moderationReason,
        actorId: userId,
        createdAt: getTimestamp(dependencies.clock),
      });
    }
    await transaction.flags.resolve(contribution.projectId, {
      targetType: 'comment',
      targetId: id,
    });
  });

  return { ...comment, status: input.status, moderationReason };
}
