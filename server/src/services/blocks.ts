import type { Page, PageQuery } from '@nabura/domain/pagination';
import type { Person } from '@nabura/domain/users';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { createInputError } from '../input';
import { createPage, decodeCursor, timeCursorSchema } from '../pagination';
import { assertFound } from './assertions';

export async function listBlockedPeople(
  { repositories }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Person>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const blocks = await repositories.blocks.list(userId, cursor);

  const page = createPage(blocks, block => ({ time: block.createdAt, id: block.person.id }));
  return { ...page, items: page.items.map(block => block.person) };
}

export async function blockUser(
  { clock, repositories }: Dependencies,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  if (blockedUserId === userId) {
    throw createInputError({ id: 'must not be the id of the caller' });
  }
  assertFound(await repositories.users.findPerson(blockedUserId), 'User');

  await repositories.blocks.insert(userId, blockedUserId, getTimestamp(clock));
}

export async function unblockUser(
  { repositories }: Dependencies,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await repositories.blocks.delete(userId, blockedUserId);
}
