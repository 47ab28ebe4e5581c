import type { ContentStatus } from './contributions';
import type { ProjectAccess } from './projects';

/** A contribution or a comment. */
export interface AuthoredContent {
  authorId: string | null;
  status: ContentStatus;
}

export function isOrganiser(access: ProjectAccess): boolean {
  return access.role === 'organiser';
}

export function canReadProject(access: ProjectAccess): boolean {
  return access.status !== 'draft' || isOrganiser(access);
}

/** Like, comment and RSVP. */
export function canReactInProject(access: ProjectAccess): boolean {
  return canReadProject(access) && access.status !== 'closed' && !access.isBanned;
}

export function canJoinProject(access: ProjectAccess): boolean {
  return canReactInProject(access) && access.role === null;
}

/** Post, answer a questionnaire, join a challenge and invite. */
export function canParticipateInProject(access: ProjectAccess): boolean {
  return canReactInProject(access) && access.role !== null;
}

/** Edit the project and create or edit its events, challenges and questionnaires. */
export function canEditProject(access: ProjectAccess): boolean {
  return isOrganiser(access) && access.status !== 'closed';
}

/** Hide, restore, reply officially, see results and export. Allowed in a closed project too. */
export function canModerateProject(access: ProjectAccess): boolean {
  return isOrganiser(access);
}

export function canReadContent(
  content: AuthoredContent,
  access: ProjectAccess,
  userId: string,
): boolean {
  if (content.status === 'deleted' || !canReadProject(access)) {
    return false;
  }
  return content.status === 'published' || content.authorId === userId || isOrganiser(access);
}

export function canReactToContent(content: AuthoredContent, access: ProjectAccess): boolean {
  return content.status === 'published' && canReactInProject(access);
}

export function canEditContent(
  content: AuthoredContent,
  access: ProjectAccess,
  userId: string,
): boolean {
  return content.authorId === userId && canReactInProject(access);
}

export function canDeleteContent(content: AuthoredContent, userId: string): boolean {
  return content.authorId === userId;
}

/** A flag is a request for moderation, so a closed project accepts it. */
export function canFlagContent(
  content: AuthoredContent,
  access: ProjectAccess,
  userId: string,
): boolean {
  return content.authorId !== userId && content.status === 'published' && !access.isBanned;
}
