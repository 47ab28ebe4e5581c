import { isReviewableType } from '@nabura/domain/contributions';
import type { Contribution } from '@nabura/domain/contributions';
import type { ReviewInput } from '@nabura/domain/reviews';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { createInputError } from '../input';
import { assertCanModerateProject } from './assertions';
import { getContribution } from './contributions';

/** Adds an official reply to the history, unless it repeats the latest one. */
export function reviewContribution(
  { clock, runTransaction }: Dependencies,
  userId: string,
  id: string,
  input: ReviewInput,
): Promise<Contribution> {
  return runTransaction(async transaction => {
    await transaction.contributions.lock(id);
    const contribution = await getContribution({ repositories: transaction }, userId, id);
    assertCanModerateProject(contribution.projectAccess);
    if (!isReviewableType(contribution.type)) {
      throw createInputError({ reviewStatus: 'can be set on an idea or a report only' });
    }

    const latestReview = contribution.reviews.at(-1);
    if (latestReview?.reviewStatus === input.reviewStatus && latestReview.reply === input.reply) {
      return contribution;
    }

    const createdAt = getTimestamp(clock);
    await transaction.contributions.insertReview(id, input, createdAt);
    await transaction.notifications.insertForReview({
      ...input,
      subjectId: id,
      actorId: userId,
      createdAt,
    });
    return getContribution({ repositories: transaction }, userId, id);
  });
}
