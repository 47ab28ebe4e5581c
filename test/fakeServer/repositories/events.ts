import { measureDistanceM, NEARBY_RADIUS_M } from '@nabura/domain/geometry';
import { canReadProject } from '@nabura/domain/permissions';

import { insertUnique, matchFields, selectPage } from '../rows';
import { findProjectAccess } from './projects';
import { listAttendees } from './rsvps';
import { findPerson } from './users';

/** The fields that the detail of an event or a challenge adds to its summary. */
export function getProjectFields(tables, row, userId) {
  return {
    createdBy: findPerson(tables, row.createdBy)?.id ?? null,
    projectTitle: tables.projects.find(matchFields({ id: row.projectId })).title,
    projectAccess: findProjectAccess(tables, row.projectId, userId),
  };
}

export function createEventRepository(tables) {
  function toSummary(row, userId) {
    const { id, projectId, title, description, placeName, lat, lng, startsAt, endsAt } = row;
    const attendees = listAttendees(tables, row.id);
    return {
      ...{ id, projectId, title, description, placeName, lat, lng, startsAt, endsAt },
      type: 'event',
      isCancelled: row.isCancelled,
      createdAt: row.createdAt,
      goingCount: attendees.filter(matchFields({ answer: 'going' })).length,
      maybeCount: attendees.filter(matchFields({ answer: 'maybe' })).length,
      rsvpAnswer: tables.rsvps.find(matchFields({ eventId: row.id, userId }))?.answer ?? null,
    };
  }

  async function listPage(userId, { timeframe, now, cursor }, isMatch) {
    const isPast = timeframe === 'past';
    const rows = tables.events
      .filter(row => isMatch(row) && (isPast ? row.endsAt <= now : row.endsAt > now))
      .filter(row => canReadProject(findProjectAccess(tables, row.projectId, userId)))
      .map(row => toSummary(row, userId));
    const getSortKey = row => ({ time: row.startsAt, id: row.id });
    return selectPage(rows, getSortKey, cursor, isPast ? 'descending' : 'ascending');
  }

  return {
    async findById(id, userId) {
      const row = tables.events.find(matchFields({ id }));
      return row
        ? { ...row, ...toSummary(row, userId), ...getProjectFields(tables, row, userId) }
        : null;
    },

    listSummaries: async (ids, userId) =>
      tables.events.filter(row => ids.includes(row.id)).map(row => toSummary(row, userId)),

    listJoinedOrNearby: (userId, position, filter) =>
      listPage(
        userId,
        filter,
        row =>
          tables.memberships.some(matchFields({ projectId: row.projectId, userId })) ||
          (position && measureDistanceM(row, position) <= NEARBY_RADIUS_M),
      ),

    listByProject: (userId, projectId, filter) =>
      listPage(userId, filter, matchFields({ projectId })),

    listByAttendee: (userId, filter) =>
      listPage(userId, filter, row => listAttendees(tables, row.id).some(matchFields({ userId }))),

    insert: async (input, createdBy, createdAt) =>
      insertUnique(tables.events, {
        ...input,
        isCancelled: false,
        revision: 0,
        createdBy,
        createdAt,
      }),

    async update({ id, title, description, placeName, lat, lng, startsAt, endsAt, isCancelled }) {
      const row = tables.events.find(matchFields({ id }));
      Object.assign(row, { title, description, placeName, lat, lng, startsAt, endsAt });
      Object.assign(row, { isCancelled, revision: row.revision + 1 });
    },

    lock: async () => {},
  };
}
