import type { Flag, FlagInput } from '@nabura/domain/flags';
import type { ModerationTarget } from '@nabura/domain/moderation';
import { canFlagContent } from '@nabura/domain/permissions';
import type { AuthoredContent } from '@nabura/domain/permissions';
import type { ProjectAccess } from '@nabura/domain/projects';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { assertAllowed, assertFound } from './assertions';
import { getCommentWithContribution } from './comments';
import { getContribution } from './contributions';
import { assertSameCreator } from './creation';
import type { Creation } from './creation';
import { FLAG_MAIL_JOB_NAME } from './flagMail';

function assertCanFlagContent(content: AuthoredContent, access: ProjectAccess, userId: string) {
  if (!canFlagContent(content, access, userId)) {
    throw access.isBanned
      ? new ApiError('user_banned', 'A banned user cannot flag content of this project')
      : new ApiError('forbidden', 'Only published content of another user can be flagged');
  }
}

async function assertCanFlag(
  dependencies: Dependencies,
  userId: string,
  { targetType, targetId }: ModerationTarget,
): Promise<void> {
  if (targetType === 'contribution') {
    const contribution = await getContribution(dependencies, userId, targetId);
    assertCanFlagContent(contribution, contribution.projectAccess, userId);
  } else if (targetType === 'comment') {
    const target = await getCommentWithContribution(dependencies, userId, targetId);
    assertCanFlagContent(target.comment, target.contribution.projectAccess, userId);
  } else {
    assertFound(await dependencies.repositories.users.findPerson(targetId), 'User');
    assertAllowed(targetId !== userId, 'targetId must not be the caller');
  }
}

export async function createFlag(
  dependencies: Dependencies,
  userId: string,
  input: FlagInput,
): Promise<Creation<Flag>> {
  const { clock, repositories, runTransaction } = dependencies;

  // A repeated request must succeed even when the target has been hidden since.
  let isNew = false;
  if (!(await repositories.flags.findById(input.id))) {
    await assertCanFlag(dependencies, userId, input);
    const newFlag = { ...input, reporterId: userId, createdAt: getTimestamp(clock) };
    isNew = await runTransaction(async transaction => {
      const isInserted = await transaction.flags.insert(newFlag);
      if (isInserted) {
        await transaction.jobs.enqueue(FLAG_MAIL_JOB_NAME, input.id);
      }
      return isInserted;
    });
  }

  const stored = await repositories.flags.findById(input.id);
  assertFound(stored, 'Flag');
  const { reporterId, ...flag } = stored;
  assertSameCreator(reporterId, userId);
  return { resource: flag, isNew };
}
