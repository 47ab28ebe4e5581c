// What events and challenges have in common.

import { isDeepStrictEqual } from 'node:util';

import { isPeriodOrdered, PERIOD_ORDER_RULE } from '@nabura/domain/periods';
import type { Period } from '@nabura/domain/periods';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { createInputError } from '../input';
import type { Repositories } from '../repositories/createRepositories';
import { assertCanEditProject } from './assertions';

interface NewActivity {
  type: 'event' | 'challenge';
  id: string;
  projectId: string;
}

/** Stores the activity and tells the project's members. Returns false when the id is taken. */
export async function publishActivity(
  { clock, realtime, repositories, runTransaction }: Dependencies,
  userId: string,
  { type, id, projectId }: NewActivity,
  insertActivity: (transaction: Repositories, createdAt: string) => Promise<boolean>,
): Promise<boolean> {
  assertCanEditProject(await repositories.projects.findAccess(projectId, userId));

  const createdAt = getTimestamp(clock);
  const notification = { subjectId: id, projectId, actorId: userId, createdAt };
  const isNew = await runTransaction(async transaction => {
    const isInserted = await insertActivity(transaction, createdAt);
    if (isInserted) {
      await transaction.notifications.replaceForProject({
        ...notification,
        kind: `${type}_created`,
      });
    }
    return isInserted;
  });

  if (isNew) {
    realtime.publish({
      type: 'feed.item',
      projectId,
      itemId: id,
      itemType: type,
      authorId: userId,
    });
  }
  return isNew;
}

/** Returns `activity` with `update` applied, or null when `update` changes no field. */
export function applyActivityUpdate<Activity extends Period>(
  activity: Activity,
  update: Partial<NoInfer<Activity>>,
): Activity | null {
  const updatedActivity = { ...activity, ...update };
  if (!isPeriodOrdered(updatedActivity)) {
    throw createInputError({ endsAt: PERIOD_ORDER_RULE.params.description });
  }

  return isDeepStrictEqual({ ...activity }, updatedActivity) ? null : updatedActivity;
}
