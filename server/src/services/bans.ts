import { canBanPerson } from '@nabura/domain/members';
import type { BannedPerson } from '@nabura/domain/members';
import type { Page, PageQuery } from '@nabura/domain/pagination';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, timeCursorSchema } from '../pagination';
import { assertAllowed, assertCanModerateProject, assertFound } from './assertions';
import { runMembershipTransaction } from './membershipTransaction';

export async function listBannedPeople(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
  query: PageQuery,
): Promise<Page<BannedPerson>> {
  assertCanModerateProject(await repositories.projects.findAccess(projectId, userId));

  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const people = await repositories.bans.list(projectId, cursor);
  return createPage(people, person => ({ time: person.bannedAt, id: person.id }));
}

/** Bans a member or a non-member, and removes their membership and their invites. */
export function banPerson(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
  personId: string,
): Promise<void> {
  return runMembershipTransaction(dependencies, userId, projectId, async (transaction, access) => {
    assertAllowed(
      canBanPerson(personId, access, userId),
      'The caller must be an organiser of this project and not the person to ban',
    );
    assertFound(await transaction.users.findPerson(personId), 'User');

    await transaction.bans.insert(projectId, personId, getTimestamp(dependencies.clock));
    await transaction.memberships.delete(projectId, personId);
    await transaction.invites.deleteByCreator(projectId, personId);
  });
}

export async function deleteBan(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
  personId: string,
): Promise<void> {
  assertCanModerateProject(await repositories.projects.findAccess(projectId, userId));
  await repositories.bans.delete(projectId, personId);
}
