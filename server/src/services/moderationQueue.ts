import type { FlaggedItem, FlagResolution } from '@nabura/domain/flags';
import type { HiddenItem } from '@nabura/domain/moderation';
import type { Page, PageQuery } from '@nabura/domain/pagination';

import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, timeCursorSchema } from '../pagination';
import { assertCanModerateProject, assertFound } from './assertions';
import { banPerson } from './bans';
import { moderateComment, moderateContribution } from './moderation';

export async function listFlaggedItems(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
  query: PageQuery,
): Promise<Page<FlaggedItem>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  assertCanModerateProject(await repositories.projects.findAccess(projectId, userId));

  const rows = await repositories.flags.listQueue(projectId, cursor);
  return createPage(rows, row => ({ time: row.flaggedAt, id: row.targetId }));
}

export async function listHiddenItems(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
  query: PageQuery,
): Promise<Page<HiddenItem>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  assertCanModerateProject(await repositories.projects.findAccess(projectId, userId));

  const rows = await repositories.flags.listHidden(projectId, cursor);
  return createPage(rows, row => ({ time: row.createdAt, id: row.targetId }));
}

/** Every step is idempotent, so repeating the request completes one that was interrupted. */
export async function resolveFlags(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
  { action, reason, ...target }: FlagResolution,
): Promise<void> {
  const { repositories } = dependencies;
  assertCanModerateProject(await repositories.projects.findAccess(projectId, userId));

  if (action === 'dismiss') {
    await repositories.flags.resolve(projectId, target);
    return;
  }

  if (target.targetType === 'person') {
    await banPerson(dependencies, userId, projectId, target.targetId);
    await repositories.flags.resolve(projectId, target);
    return;
  }

  const subject = await repositories.flags.findSubject(target);
  assertFound(subject?.projectId === projectId, 'Flagged content');
  if (action === 'ban' && subject.author) {
    await banPerson(dependencies, userId, projectId, subject.author.id);
  }

  const moderateContent = target.targetType === 'comment' ? moderateComment : moderateContribution;
  await moderateContent(dependencies, userId, target.targetId, { status: 'hidden', reason });
}
