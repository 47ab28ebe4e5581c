import { deleteRows, matchFields, selectPage } from '../rows';
import { hasBlocked } from './blocks';
import { findPerson } from './users';

/** The SQL view `attendees`, for one event. */
export function listAttendees(tables, eventId) {
  return tables.rsvps
    .filter(row => row.eventId === eventId && row.answer !== 'no')
    .map(row => ({ ...row, person: findPerson(tables, row.userId) }))
    .filter(row => row.person);
}

export function createRsvpRepository(tables) {
  return {
    async listAttendees(eventId, userId, cursor) {
      const rows = listAttendees(tables, eventId)
        .filter(row => !hasBlocked(tables, userId, row.userId))
        .map(({ person, answer, updatedAt }) => ({ ...person, answer, updatedAt }));
      const getSortKey = row => ({ answer: row.answer, time: row.updatedAt, id: row.id });
      return selectPage(rows, getSortKey, cursor, 'ascending');
    },

    async upsert(rsvp) {
      deleteRows(tables.rsvps, matchFields({ eventId: rsvp.eventId, userId: rsvp.userId }));
      tables.rsvps.push(rsvp);
    },
  };
}
