// SQL that several repositories share. In all of it, `$1` is the id of the user who reads or writes.

import { CONTRIBUTION_TYPES } from '@nabura/domain/contributions';
import type { ContributionType } from '@nabura/domain/contributions';
import { canReactInProject } from '@nabura/domain/permissions';
import type { AuthoredContent } from '@nabura/domain/permissions';
import type { ProjectAccess } from '@nabura/domain/projects';

import { buildAccessCondition } from './accessCondition';
import { selectProjectAccess } from './projectAccess';

/** What the permission predicates need to know about a contribution. */
export interface ContributionAccess extends AuthoredContent {
  projectId: string;
  projectAccess: ProjectAccess;
}

/** Selects the `ContributionAccess` and the counts of contribution `$2`. */
export const CONTRIBUTION_ACCESS_QUERY = `
  SELECT contributions.project_id AS "projectId", contributions.author_id AS "authorId",
    contributions.status, ${selectProjectAccess('$1')} AS "projectAccess",
    contributions.like_count, contributions.comment_count
  FROM contributions JOIN projects ON projects.id = contributions.project_id
  WHERE contributions.id = $2`;

export const ACCESS_COLUMNS = `"projectId", "authorId", status, "projectAccess"`;

/** `canReactToContent` for a row of `CONTRIBUTION_ACCESS_QUERY`. */
export const CAN_REACT = `status = 'published' AND ${buildAccessCondition(canReactInProject)}`;

export const UNREADABLE_PROJECT_IDS = `ARRAY(
  SELECT id FROM projects
  WHERE status = 'draft' AND id <> ALL (
    ARRAY(SELECT project_id FROM memberships WHERE user_id = $1 AND role = 'organiser')
  )
)`;

export const BLOCKED_USER_IDS = 'ARRAY(SELECT blocked_user_id FROM blocks WHERE user_id = $1)';

/** The common table expression that `IS_LISTED` reads. */
export const EXCLUSIONS = `exclusions AS MATERIALIZED (
  SELECT ${UNREADABLE_PROJECT_IDS} AS project_ids, ${BLOCKED_USER_IDS} AS author_ids
)`;

export const IS_IN_READABLE_PROJECT =
  'project_id <> ALL ((SELECT project_ids FROM exclusions)::uuid[])';

/** Holds when the user may read the row's project and has not blocked its author. */
export const IS_LISTED = `${IS_IN_READABLE_PROJECT}
  AND (author_id IS NULL OR author_id <> ALL ((SELECT author_ids FROM exclusions)::uuid[]))`;

export const AUTHOR_JOIN = 'LEFT JOIN people ON people.id = contributions.author_id';

/** A `ContributionSummary`. The query must have `contributions` and `AUTHOR_JOIN`. */
export const SUMMARY_COLUMNS = `
  contributions.id, contributions.project_id AS "projectId", contributions.type,
  contributions.theme, contributions.title, contributions.lat, contributions.lng,
  contributions.photo_keys AS "photoKeys", people.id AS "authorId", people.person AS author,
  contributions.like_count AS "likeCount", contributions.comment_count AS "commentCount",
  EXISTS (
    SELECT FROM likes WHERE contribution_id = contributions.id AND user_id = $1
  ) AS "isLiked",
  contributions.status, contributions.review_status AS "reviewStatus",
  format_timestamp(contributions.created_at) AS "createdAt"`;

export const NEWEST_FIRST = 'contributions.created_at DESC, contributions.id DESC';

/**
 * Returns a query for the listed contributions in the box `$2` to `$5` (west, south, east, north),
 * of `type` or else of every type. It needs `EXCLUSIONS` and reads the spatial indexes only.
 */
export function selectPinsInBox(type: ContributionType | undefined): string {
  const queries = CONTRIBUTION_TYPES.filter(candidate => !type || candidate === type).map(
    indexedType => `
      SELECT id, '${indexedType}' AS type, location, like_count, created_at, project_id, author_id
      FROM contributions
      WHERE status = 'published' AND type = '${indexedType}'
        AND location <@ box(point($2, $3), point($4, $5))`,
  );
  return `SELECT * FROM (${queries.join(' UNION ALL ')}) AS pins WHERE ${IS_LISTED}`;
}
