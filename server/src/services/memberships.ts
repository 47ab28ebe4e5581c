import type { Member, MemberListQuery, MemberUpdate } from '@nabura/domain/members';
import type { Page } from '@nabura/domain/pagination';
import type { Project } from '@nabura/domain/projects';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, timeCursorSchema } from '../pagination';
import {
  assertCanEditProject,
  assertCanModerateProject,
  assertCanReactInProject,
  assertFound,
} from './assertions';
import { assertNotLastOrganiser, runMembershipTransaction } from './membershipTransaction';
import { getProject } from './projects';

export async function joinProject(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
): Promise<Project> {
  const joinedAt = getTimestamp(dependencies.clock);
  await runMembershipTransaction(dependencies, userId, projectId, async (transaction, access) => {
    assertCanReactInProject(access);
    await transaction.memberships.insert({ projectId, userId, role: 'member', joinedAt });
  });

  return getProject(dependencies, userId, projectId);
}

export function leaveProject(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
): Promise<void> {
  return runMembershipTransaction(dependencies, userId, projectId, async transaction => {
    await assertNotLastOrganiser(transaction, projectId, userId);
    await transaction.memberships.delete(projectId, userId);
  });
}

export async function listMembers(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
  query: MemberListQuery,
): Promise<Page<Member>> {
  assertCanModerateProject(await repositories.projects.findAccess(projectId, userId));

  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const members = await repositories.memberships.list(projectId, query, cursor);
  return createPage(members, member => ({ time: member.joinedAt, id: member.id }));
}

export function updateMember(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
  memberId: string,
  { role }: MemberUpdate,
): Promise<Member> {
  return runMembershipTransaction(dependencies, userId, projectId, async (transaction, access) => {
    assertCanEditProject(access);
    if (role !== 'organiser') {
      await assertNotLastOrganiser(transaction, projectId, memberId);
    }

    const member = await transaction.memberships.updateRole(projectId, memberId, role);
    assertFound(member, 'Member');
    return member;
  });
}

export function removeMember(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
  memberId: string,
): Promise<void> {
  return runMembershipTransaction(dependencies, userId, projectId, async (transaction, access) => {
    assertCanEditProject(access);
    await assertNotLastOrganiser(transaction, projectId, memberId);
    await transaction.memberships.delete(projectId, memberId);
  });
}
