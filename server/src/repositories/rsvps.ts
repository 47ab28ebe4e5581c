import type { Attendee, RsvpAnswer } from '@nabura/domain/events';
import type { Person } from '@nabura/domain/users';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { BLOCKED_USER_IDS } from './contributionSql';
import { BEFORE_OLDEST } from './cursorBounds';

interface Rsvp {
  eventId: string;
  userId: string;
  answer: RsvpAnswer;
  updatedAt: string;
}

type AttendeeRow = Omit<Attendee, keyof Person> & { person: Person };

export function createRsvpRepository(database: Database) {
  return {
    /** Leaves out the people whom the user blocked. */
    async listAttendees(
      eventId: string,
      userId: string,
      cursor: (TimeCursor & { answer: RsvpAnswer }) | null,
    ): Promise<Attendee[]> {
      const { answer, time, id } = cursor ?? { answer: 'going', ...BEFORE_OLDEST };
      const rows = await database.queryRows<AttendeeRow>(
        `SELECT person, answer, updated_at AS "updatedAt"
         FROM attendees
         WHERE event_id = $2 AND (answer, updated_at, user_id) > ($3, $4, $5)
           AND user_id <> ALL (${BLOCKED_USER_IDS})
         ORDER BY answer, updated_at, user_id
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [userId, eventId, answer, time, id],
      );
      return rows.map(({ person, ...rsvp }) => ({ ...person, ...rsvp }));
    },

    async upsert({ eventId, userId, answer, updatedAt }: Rsvp): Promise<void> {
      await database.execute(
        `INSERT INTO rsvps (event_id, user_id, answer, updated_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, event_id) DO UPDATE SET answer = $3, updated_at = $4`,
        [eventId, userId, answer, updatedAt],
      );
    },
  };
}
