import { inviteCodeSchema } from './invites';
import { idSchema } from './primitives';

const INVITE_PATH_PATTERN = /\/invite\/(\w+)/i;
const PROJECT_PATH_PATTERN = /\/project\/([\w-]+)/i;

export type LinkTarget = { type: 'invite'; code: string } | { type: 'project'; projectId: string };

export function buildInviteUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/invite/${code}`;
}

/** Returns the permanent link, which opens Project detail. */
export function buildProjectUrl(publicUrl: string, projectId: string): string {
  return `${publicUrl}/project/${projectId}`;
}

/** Reads a typed invite code, or a scanned or pasted text that contains either link. */
export function parseLinkTarget(text: string): LinkTarget | null {
  const code = inviteCodeSchema.safeParse(INVITE_PATH_PATTERN.exec(text)?.[1] ?? text).data;
  if (code) {
    return { type: 'invite', code };
  }

  const projectId = idSchema.safeParse(PROJECT_PATH_PATTERN.exec(text)?.[1]).data;
  return projectId ? { type: 'project', projectId } : null;
}
