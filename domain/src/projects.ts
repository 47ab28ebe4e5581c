import { z } from 'zod';

import { optionalPositionQuerySchema } from './geometry';
import { pageQuerySchema } from './pagination';
import { createTextSchema, idSchema, searchTextSchema, timestampSchema } from './primitives';
import { zoneSchema } from './zones';

export const PROJECT_STATUSES = ['draft', 'active', 'closed'] as const;
const projectStatusSchema = z.enum(PROJECT_STATUSES);
export type ProjectStatus = z.infer<typeof projectStatusSchema>;

export const MEMBERSHIP_ROLES = ['member', 'surveyor', 'organiser'] as const;
export const membershipRoleSchema = z.enum(MEMBERSHIP_ROLES);
export type MembershipRole = z.infer<typeof membershipRoleSchema>;

export const PROJECT_TITLE_MAX_LENGTH = 80;
export const PROJECT_DESCRIPTION_MAX_LENGTH = 2000;

/** The caller's relation to a project: the input of every permission predicate. */
export const projectAccessSchema = z.object({
  status: projectStatusSchema,
  /** Null when the caller is not a member. */
  role: membershipRoleSchema.nullable(),
  isBanned: z.boolean(),
});
export type ProjectAccess = z.infer<typeof projectAccessSchema>;

export const projectDetailsSchema = z.object({
  title: createTextSchema(3, PROJECT_TITLE_MAX_LENGTH),
  description: createTextSchema(0, PROJECT_DESCRIPTION_MAX_LENGTH),
  isProfessional: z.boolean(),
});

const editableProjectSchema = projectDetailsSchema.extend({
  zone: zoneSchema,
  status: projectStatusSchema,
});

export const projectInputSchema = editableProjectSchema.extend({
  id: idSchema,
  description: editableProjectSchema.shape.description.default(''),
  isProfessional: z.boolean().default(false),
  status: projectStatusSchema.default('draft'),
});
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const projectUpdateSchema = editableProjectSchema.partial();
export type ProjectUpdate = z.infer<typeof projectUpdateSchema>;

export const projectSchema = editableProjectSchema.extend({
  ...projectAccessSchema.shape,
  id: idSchema,
  createdBy: idSchema.nullable(),
  createdAt: timestampSchema,
  /** A list simplifies a zone of more than 200 vertices. `GET /projects/:id` never does. */
  isZoneSimplified: z.boolean(),
  /** Increases with each change of the zone. */
  zoneVersion: z.int(),
  memberCount: z.int(),
  contributionCount: z.int(),
  /** The number of published contributions whose `reviewStatus` is `completed`. */
  completedCount: z.int(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectListQuerySchema = pageQuerySchema.extend({
  ...optionalPositionQuerySchema.shape,
  q: searchTextSchema.optional(),
  excludeJoined: z.stringbool().default(false),
});
export type ProjectListQuery = z.infer<typeof projectListQuerySchema>;
