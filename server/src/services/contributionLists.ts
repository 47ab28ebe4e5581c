import type { ContributionSummary, ProjectContributionQuery } from '@nabura/domain/contributions';
import type { Page, PageQuery } from '@nabura/domain/pagination';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, getCreationCursor, timeCursorSchema } from '../pagination';
import { assertCanReadProject, assertFound } from './assertions';

const rankCursorSchema = timeCursorSchema.extend({ likeCount: z.int32() });

export async function listProjectContributions(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
  query: ProjectContributionQuery,
): Promise<Page<ContributionSummary>> {
  const cursor = decodeCursor(rankCursorSchema, query.cursor);
  assertCanReadProject(await repositories.projects.findAccess(projectId, userId));

  const rows = await repositories.contributionLists.listByProject(projectId, userId, query, cursor);
  return createPage(rows, row => ({ likeCount: row.likeCount, ...getCreationCursor(row) }));
}

/** Throws `not_found` for a former member, whose contributions must not be linked to each other. */
export async function listAuthorContributions(
  { repositories }: Dependencies,
  userId: string,
  authorId: string,
  query: PageQuery,
): Promise<Page<ContributionSummary>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  assertFound(await repositories.users.findPerson(authorId), 'User');

  const rows = await repositories.contributionLists.listByAuthor(authorId, userId, cursor);
  return createPage(rows, getCreationCursor);
}

export async function listDiscussions(
  { repositories }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<ContributionSummary>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const rows = await repositories.contributionLists.listDiscussed(userId, cursor);

  const page = createPage(rows, row => ({ time: row.commentedAt, id: row.id }));
  return { ...page, items: page.items.map(({ commentedAt: _commentedAt, ...summary }) => summary) };
}
