import { NEARBY_RADIUS_M } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';
import type { Project, ProjectAccess, ProjectInput, ProjectUpdate } from '@nabura/domain/projects';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { CONTRIBUTION_COUNT_COLUMNS } from './contributionCounts';
import { selectProjectAccess } from './projectAccess';
import { matchSearchText } from './textSearch';

export type PublicProject = Pick<Project, 'id' | 'title' | 'description' | 'status'>;

interface ProjectSearch {
  position: Position | null;
  searchText: string | undefined;
  excludeJoined: boolean;
  cursor: (TimeCursor & { distanceM: number }) | null;
}

/** `$1` is the id of the user who reads. */
const COMMON_COLUMNS = `
  projects.id, projects.title, projects.description, projects.zone_version AS "zoneVersion",
  projects.is_professional AS "isProfessional", projects.created_at AS "createdAt",
  projects.member_count AS "memberCount",
  (SELECT id FROM people WHERE id = projects.created_by) AS "createdBy",
  ${CONTRIBUTION_COUNT_COLUMNS},
  ${selectProjectAccess('$1')} AS access`;

const DETAIL_COLUMNS = `${COMMON_COLUMNS},
  ST_AsGeoJSON(projects.zone, 20)::json AS zone, false AS "isZoneSimplified"`;

const LIST_COLUMNS = `${COMMON_COLUMNS},
  ST_AsGeoJSON(projects.simplified_zone, 20)::json AS zone,
  projects.zone_vertex_count > ST_NPoints(projects.simplified_zone) AS "isZoneSimplified"`;

/** The query must have `projects` in scope, the longitude in `$2` and the latitude in `$3`. */
export const IS_NEARBY_PROJECT = `ST_DWithin(
  projects.simplified_zone::geography, ST_Point($2, $3)::geography, ${NEARBY_RADIUS_M}
)`;

export function createProjectRepository(database: Database) {
  /** Merges the `access` column into each row. */
  async function queryWithAccess<Row extends ProjectAccess>(text: string, values: unknown[]) {
    const rows = await database.queryRows<{ access: ProjectAccess }>(text, values);
    return rows.map(({ access, ...columns }) => ({ ...columns, ...access }) as Row);
  }

  return {
    /** Returns null when the project does not exist. */
    async findAccess(projectId: string, userId: string): Promise<ProjectAccess | null> {
      const [access] = await queryWithAccess(
        `SELECT ${selectProjectAccess('$1')} AS access FROM projects WHERE id = $2`,
        [userId, projectId],
      );
      return access ?? null;
    },

    listAccess(projectIds: string[], userId: string): Promise<(ProjectAccess & { id: string })[]> {
      return queryWithAccess(
        `SELECT id, ${selectProjectAccess('$1')} AS access FROM projects WHERE id = ANY($2)`,
        [userId, projectIds],
      );
    },

    async findById(projectId: string, userId: string): Promise<Project | null> {
      const [project] = await queryWithAccess<Project>(
        `SELECT ${DETAIL_COLUMNS} FROM projects WHERE id = $2`,
        [userId, projectId],
      );
      return project ?? null;
    },

    /** Returns what a reader who is not signed in may see, which is nothing of a draft. */
    findPublic(projectId: string): Promise<PublicProject | null> {
      return database.queryRow(
        `SELECT id, title, description, status FROM projects WHERE id = $1 AND status <> 'draft'`,
        [projectId],
      );
    },

    /**
     * Lists the projects that are not drafts, nearest first and then newest first. `searchText`
     * matches titles at any distance; without it, `position` limits the list to nearby zones.
     */
    search(
      userId: string,
      { position, searchText, excludeJoined, cursor }: ProjectSearch,
    ): Promise<(Project & { distanceM: number })[]> {
      return queryWithAccess(
        `SELECT ${LIST_COLUMNS}, distance_m AS "distanceM"
         FROM projects,
           LATERAL (
             SELECT coalesce(
               ST_Distance(simplified_zone::geography, ST_Point($2, $3)::geography), 0
             )::integer
           ) AS distances (distance_m)
         WHERE status <> 'draft'
           AND ${matchSearchText('title', '$4', searchText)}
           AND ${position && !searchText ? IS_NEARBY_PROJECT : 'true'}
           AND NOT ($8 AND id IN (SELECT project_id FROM memberships WHERE user_id = $1))
           AND ($5::integer IS NULL OR (-distance_m, created_at, id) < (-$5, $6, $7))
         ORDER BY distance_m, created_at DESC, id DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [
          userId,
          position?.lng,
          position?.lat,
          searchText,
          cursor?.distanceM,
          cursor?.time,
          cursor?.id,
          excludeJoined,
        ],
      );
    },

    /** Newest first. A draft is listed for its organisers only. */
    listJoined(userId: string, cursor: TimeCursor | null): Promise<Project[]> {
      return queryWithAccess(
        `SELECT ${LIST_COLUMNS}
         FROM memberships JOIN projects ON projects.id = memberships.project_id
         WHERE memberships.user_id = $1 AND (status <> 'draft' OR role = 'organiser')
           AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
         ORDER BY created_at DESC, id DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [userId, cursor?.time, cursor?.id],
      );
    },

    /** Returns false when the id is taken. */
    async insert(input: ProjectInput, createdBy: string, createdAt: string): Promise<boolean> {
      const { id, title, description, zone, isProfessional, status } = input;
      const rowCount = await database.execute(
        `INSERT INTO projects
           (id, title, description, zone, is_professional, status, created_by, created_at)
         VALUES ($1, $2, $3, ST_GeomFromGeoJSON($4::text), $5, $6, $7, $8)
         ON CONFLICT (id) DO NOTHING`,
        [id, title, description, zone, isProfessional, status, createdBy, createdAt],
      );
      return rowCount > 0;
    },

    async update(projectId: string, update: ProjectUpdate): Promise<void> {
      const { title, description, zone, isProfessional, status } = update;
      await database.execute(
        `UPDATE projects SET
           title = coalesce($2, title),
           description = coalesce($3, description),
           zone = coalesce(ST_GeomFromGeoJSON($4::text), zone),
           zone_version = zone_version + ($4 IS NOT NULL)::integer,
           is_professional = coalesce($5, is_professional),
           status = coalesce($6, status)
         WHERE id = $1`,
        [projectId, title, description, zone, isProfessional, status],
      );
    },

    /** Serializes changes to the project's members until the transaction ends. */
    async lock(projectId: string): Promise<void> {
      await database.execute('SELECT FROM projects WHERE id = $1 FOR NO KEY UPDATE', [projectId]);
    },
  };
}
