import { MAX_REMINDER_COUNT } from '@nabura/domain/reminders';
import type { Reminder } from '@nabura/domain/reminders';

import type { Database } from '../database/database';
import { IS_PARTICIPATING, selectProgress } from './challenges';
import { UNREADABLE_PROJECT_IDS } from './contributionSql';

const IS_IN_ACTIVE_JOINED_PROJECT = `project_id IN (
  SELECT id FROM projects JOIN memberships ON project_id = id
  WHERE user_id = $1 AND status = 'active'
)`;

const LIST_QUERY = `
  SELECT 'event' AS "subjectType", id AS "subjectId", title AS "subjectTitle",
    place_name AS "placeName", starts_at AS "dueAt"
  FROM events JOIN rsvps ON event_id = id
  WHERE user_id = $1 AND answer = 'going' AND starts_at > $2 AND NOT is_cancelled
    AND project_id <> ALL (${UNREADABLE_PROJECT_IDS})
  UNION ALL
  SELECT 'challenge', id, title, NULL, ends_at FROM challenges
  WHERE ${IS_PARTICIPATING} AND ${IS_IN_ACTIVE_JOINED_PROJECT} AND ends_at > $2
    AND ${selectProgress('$1')} < target
  UNION ALL
  SELECT 'questionnaire', id, title, NULL, closes_at FROM questionnaires
  WHERE ${IS_IN_ACTIVE_JOINED_PROJECT} AND NOT is_survey AND opens_at <= $2 AND closes_at > $2
    AND NOT EXISTS (SELECT FROM responses WHERE questionnaire_id = questionnaires.id AND user_id = $1)
  ORDER BY "dueAt", "subjectId"
  LIMIT ${MAX_REMINDER_COUNT}`;

export function createReminderRepository(database: Database) {
  return {
    /**
     * Lists the events that the user is going to, the challenges that they have not completed and
     * the open questionnaires that they have not answered.
     */
    list(userId: string, now: string): Promise<Reminder[]> {
      return database.queryRows(LIST_QUERY, [userId, now]);
    },
  };
}
