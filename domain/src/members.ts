import type { z } from 'zod';

import { pageQuerySchema } from './pagination';
import { canModerateProject } from './permissions';
import { idParamsSchema, idSchema, searchTextSchema, timestampSchema } from './primitives';
import { MEMBERSHIP_ROLES, membershipRoleSchema } from './projects';
import type { MembershipRole, Project, ProjectAccess } from './projects';
import { personSchema } from './users';

export const memberSchema = personSchema.extend({
  role: membershipRoleSchema,
  joinedAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberUpdateSchema = memberSchema.pick({ role: true });
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

export const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const memberListQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  role: membershipRoleSchema.optional(),
});
export type MemberListQuery = z.infer<typeof memberListQuerySchema>;

export const bannedPersonSchema = personSchema.extend({ bannedAt: timestampSchema });
export type BannedPerson = z.infer<typeof bannedPersonSchema>;

/** A ban is moderation, so a closed project accepts it. */
export function canBanPerson(personId: string, access: ProjectAccess, userId: string): boolean {
  return canModerateProject(access) && personId !== userId;
}

/** The surveyor role has an effect in a professional project only. */
export function listAssignableRoles(project: Pick<Project, 'isProfessional'>): MembershipRole[] {
  return MEMBERSHIP_ROLES.filter(role => role !== 'surveyor' || project.isProfessional);
}
