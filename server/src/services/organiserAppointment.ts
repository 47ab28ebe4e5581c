import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { assertAllowed, assertFound } from './assertions';

/** Makes `email` an organiser, and reopens the project if it was closed for having none. */
export async function appointOrganiser(
  { clock, runTransaction }: Dependencies,
  email: string,
  projectId: string,
): Promise<void> {
  await runTransaction(async ({ memberships, projects, users }) => {
    const user = await users.findByEmail(email);
    assertFound(user && !user.deletionRequestedAt, `Account ${email}`);

    await projects.lock(projectId);
    const access = await projects.findAccess(projectId, user.id);
    assertFound(access, `Project ${projectId}`);
    assertAllowed(!access.isBanned, `${email} is banned from project ${projectId}`);

    if (access.status === 'closed' && (await memberships.countOrganisers(projectId)) === 0) {
      await projects.update(projectId, { status: 'active' });
    }

    const joinedAt = getTimestamp(clock);
    await memberships.insert({ projectId, userId: user.id, role: 'organiser', joinedAt });
    await memberships.updateRole(projectId, user.id, 'organiser');
  });
}
