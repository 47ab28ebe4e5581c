import { z } from 'zod';

import { pageQuerySchema } from './pagination';
import { canModerateProject } from './permissions';
import { idSchema, timestampSchema } from './primitives';
import type { ProjectAccess } from './projects';
import { DAY_MS } from './time';
import { personSchema } from './users';

export const INVITE_LIFETIME_MS = 30 * DAY_MS;
export const INVITE_CODE_LENGTH = 8;

/** Omits 0, 1, I, L and O, which are easily confused in print. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Accepts any letter case, and spaces or dashes between the characters. */
export const inviteCodeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase())
  .length(INVITE_CODE_LENGTH)
  .regex(/^[0-9A-Z]+$/);

export const inviteSchema = z.object({
  code: inviteCodeSchema,
  url: z.url(),
  projectId: idSchema,
  createdBy: idSchema,
  creator: personSchema,
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteListQuerySchema = pageQuerySchema.extend({
  /** Limits an organiser's list to their own invites. Others see only their own in any case. */
  ownOnly: z.stringbool().default(false),
});
export type InviteListQuery = z.infer<typeof inviteListQuerySchema>;

/** Returns `code` in two groups, for reading aloud. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

export function canRevokeInvite(
  invite: Pick<Invite, 'createdBy'>,
  access: ProjectAccess,
  userId: string,
): boolean {
  return invite.createdBy === userId || canModerateProject(access);
}
