import { randomInt } from 'node:crypto';

import {
  canRevokeInvite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
  inviteCodeSchema,
} from '@nabura/domain/invites';
import type { Invite, InviteListQuery } from '@nabura/domain/invites';
import type { Page } from '@nabura/domain/pagination';
import { canModerateProject, canReadProject } from '@nabura/domain/permissions';
import { timestampSchema } from '@nabura/domain/primitives';
import { buildInviteUrl } from '@nabura/domain/projectLinks';
import type { Project } from '@nabura/domain/projects';
import { z } from 'zod';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createPage, decodeCursor } from '../pagination';
import type { StoredInvite } from '../repositories/invites';
import {
  assertAllowed,
  assertCanParticipateInProject,
  assertCanReadProject,
  assertFound,
} from './assertions';
import { joinProject } from './memberships';

const inviteCursorSchema = z.object({ expiresAt: timestampSchema, code: inviteCodeSchema });

function generateCode(): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

function addUrl({ config }: Dependencies, invite: StoredInvite): Invite {
  return { ...invite, url: buildInviteUrl(config.publicUrl, invite.code) };
}

/** Returns null when `typedCode` is malformed, unknown, revoked or expired. */
export async function findValidInvite(
  { clock, repositories }: Dependencies,
  typedCode: string,
): Promise<StoredInvite | null> {
  const code = inviteCodeSchema.safeParse(typedCode).data;
  return code ? repositories.invites.findValid(code, getTimestamp(clock)) : null;
}

export async function createInvite(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
): Promise<Invite> {
  const { clock, repositories } = dependencies;
  assertCanParticipateInProject(await repositories.projects.findAccess(projectId, userId));
  const creator = await repositories.users.findPerson(userId);
  assertFound(creator, 'User');

  const expiresAt = getTimestamp(clock, INVITE_LIFETIME_MS);
  const invite = { code: generateCode(), projectId, createdBy: userId, expiresAt };
  while (!(await repositories.invites.insert(invite))) {
    invite.code = generateCode();
  }

  return addUrl(dependencies, { ...invite, creator });
}

export async function listInvites(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
  query: InviteListQuery,
): Promise<Page<Invite>> {
  const { clock, repositories } = dependencies;
  const access = await repositories.projects.findAccess(projectId, userId);
  assertCanReadProject(access);

  const filter = {
    projectId,
    createdBy: canModerateProject(access) && !query.ownOnly ? undefined : userId,
    cursor: decodeCursor(inviteCursorSchema, query.cursor),
  };
  const invites = await repositories.invites.listValid(filter, getTimestamp(clock));

  return createPage(
    invites.map(invite => addUrl(dependencies, invite)),
    ({ expiresAt, code }) => ({ expiresAt, code }),
  );
}

export async function acceptInvite(
  dependencies: Dependencies,
  userId: string,
  typedCode: string,
): Promise<Project> {
  const { projects } = dependencies.repositories;
  const invite = await findValidInvite(dependencies, typedCode);
  const access = invite && (await projects.findAccess(invite.projectId, userId));
  if (!access || !canReadProject(access)) {
    throw new ApiError('invite_invalid', 'The invite code is unknown, revoked or expired');
  }

  return joinProject(dependencies, userId, invite.projectId);
}

export async function revokeInvite(
  dependencies: Dependencies,
  userId: string,
  typedCode: string,
): Promise<void> {
  const { invites, projects } = dependencies.repositories;
  const invite = await findValidInvite(dependencies, typedCode);
  if (!invite) {
    return;
  }

  const access = await projects.findAccess(invite.projectId, userId);
  assertAllowed(
    access && canRevokeInvite(invite, access, userId),
    'The caller must be the creator of the invite or an organiser of its project',
  );
  await invites.delete(invite.code);
}

export function deleteExpiredInvites({ clock, repositories }: Dependencies): Promise<void> {
  return repositories.invites.deleteExpired(getTimestamp(clock));
}
