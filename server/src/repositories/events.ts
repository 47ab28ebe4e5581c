import type { EventInput, EventSummary, EventTimeframe, ProjectEvent } from '@nabura/domain/events';
import { NEARBY_RADIUS_M } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { getCircleBoundingBox, matchCircle } from './circles';
import { UNREADABLE_PROJECT_IDS } from './contributionSql';
import { AFTER_NEWEST, BEFORE_OLDEST } from './cursorBounds';
import { selectProjectAccess } from './projectAccess';

export interface EventPageFilter {
  timeframe: EventTimeframe;
  now: string;
  cursor: TimeCursor | null;
}

/** `$1` is the id of the user who reads. */
const SUMMARY_COLUMNS = `
  events.id, 'event' AS type, events.project_id AS "projectId", events.title,
  events.description, events.place_name AS "placeName", events.lat, events.lng,
  events.starts_at AS "startsAt", events.ends_at AS "endsAt",
  events.is_cancelled AS "isCancelled", events.created_at AS "createdAt",
  (SELECT count(*) FROM attendees WHERE event_id = events.id AND answer = 'going') AS "goingCount",
  (SELECT count(*) FROM attendees WHERE event_id = events.id AND answer = 'maybe') AS "maybeCount",
  (SELECT answer FROM rsvps WHERE event_id = events.id AND user_id = $1) AS "rsvpAnswer"`;

/** `$2` is the current time, and `$3` and `$4` are the cursor. */
const TIMEFRAME_CLAUSES = {
  upcoming: 'ends_at > $2 AND (starts_at, id) > ($3, $4) ORDER BY starts_at, id',
  past: 'ends_at <= $2 AND (starts_at, id) < ($3, $4) ORDER BY starts_at DESC, id DESC',
};

export function createEventRepository(database: Database) {
  /** The placeholders of `condition` start at `$5`. */
  function queryPage(
    userId: string,
    { timeframe, now, cursor }: EventPageFilter,
    condition: string,
    conditionValues: unknown[] = [],
  ): Promise<EventSummary[]> {
    const { time, id } = cursor ?? (timeframe === 'past' ? AFTER_NEWEST : BEFORE_OLDEST);
    return database.queryRows(
      `SELECT ${SUMMARY_COLUMNS} FROM events
       WHERE (${condition}) AND project_id <> ALL (${UNREADABLE_PROJECT_IDS})
         AND ${TIMEFRAME_CLAUSES[timeframe]}
       LIMIT ${PAGE_QUERY_LIMIT}`,
      [userId, now, time, id, ...conditionValues],
    );
  }

  return {
    findById(id: string, userId: string): Promise<ProjectEvent | null> {
      return database.queryRow(
        `SELECT ${SUMMARY_COLUMNS}, events.revision,
           (SELECT id FROM people WHERE id = events.created_by) AS "createdBy",
           projects.title AS "projectTitle", ${selectProjectAccess('$1')} AS "projectAccess"
         FROM events JOIN projects ON projects.id = events.project_id
         WHERE events.id = $2`,
        [userId, id],
      );
    },

    listSummaries(ids: string[], userId: string): Promise<EventSummary[]> {
      const text = `SELECT ${SUMMARY_COLUMNS} FROM events WHERE id = ANY($2)`;
      return database.queryRows(text, [userId, ids]);
    },

    /** Lists the events of joined projects and those near `position`. */
    listJoinedOrNearby(userId: string, position: Position | null, filter: EventPageFilter) {
      const circle = position
        ? [position.lat, position.lng, ...getCircleBoundingBox(position, NEARBY_RADIUS_M)]
        : Array(6).fill(null);
      const condition = `
        project_id = ANY(ARRAY(SELECT project_id FROM memberships WHERE user_id = $1))
        OR (lng BETWEEN $7 AND $9 AND lat BETWEEN $8 AND $10
          AND ${matchCircle('$5', '$6', NEARBY_RADIUS_M)})`;

      return queryPage(userId, filter, condition, circle);
    },

    listByProject(userId: string, projectId: string, filter: EventPageFilter) {
      return queryPage(userId, filter, 'project_id = $5', [projectId]);
    },

    /** Lists the events that the user answered with "going" or "maybe". */
    listByAttendee(userId: string, filter: EventPageFilter) {
      return queryPage(userId, filter, 'id IN (SELECT event_id FROM attendees WHERE user_id = $1)');
    },

    /** Returns false when the id is taken. */
    async insert(input: EventInput, createdBy: string, createdAt: string): Promise<boolean> {
      const { id, projectId, title, description, placeName, lat, lng, startsAt, endsAt } = input;
      const fields = [title, description, placeName, lat, lng, startsAt, endsAt];
      const rowCount = await database.execute(
        `INSERT INTO events (id, project_id, created_by, created_at,
           title, description, place_name, lat, lng, starts_at, ends_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (id) DO NOTHING`,
        [id, projectId, createdBy, createdAt, ...fields],
      );
      return rowCount > 0;
    },

    async update(event: ProjectEvent): Promise<void> {
      const { id, title, description, placeName, lat, lng, startsAt, endsAt, isCancelled } = event;
      await database.execute(
        `UPDATE events SET title = $2, description = $3, place_name = $4, lat = $5, lng = $6,
           starts_at = $7, ends_at = $8, is_cancelled = $9, revision = revision + 1
         WHERE id = $1`,
        [id, title, description, placeName, lat, lng, startsAt, endsAt, isCancelled],
      );
    },

    /** Serializes changes to the event and its RSVPs until the transaction ends. */
    async lock(id: string): Promise<void> {
      await database.execute('SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE', [id]);
    },
  };
}
