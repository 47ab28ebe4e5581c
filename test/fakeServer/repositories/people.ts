import { NEARBY_RADIUS_M } from '@nabura/domain/geometry';
import { measureZoneDistanceM } from '@nabura/domain/zones';

import { matchFields, normalizeSearchText, selectPage } from '../rows';
import { hasBlocked } from './blocks';
import { findPerson } from './users';

function getSortKey({ displayName, id }) {
  return { name: normalizeSearchText(displayName), id };
}

export function createPeopleRepository(tables) {
  function isMemberNear(userId, position) {
    return tables.memberships
      .filter(matchFields({ userId }))
      .map(row => tables.projects.find(matchFields({ id: row.projectId })))
      .filter(project => project.status !== 'draft')
      .some(project => measureZoneDistanceM(position, project.zone) <= NEARBY_RADIUS_M);
  }

  return {
    async findProfile(personId, userId) {
      const person = findPerson(tables, personId);
      return person && { ...person, isBlocked: hasBlocked(tables, userId, personId) };
    },

    async listNearby(userId, position, cursor) {
      const people = tables.users
        .filter(row => row.isDiscoverable && row.id !== userId && isMemberNear(row.id, position))
        .filter(row => !hasBlocked(tables, userId, row.id) && !hasBlocked(tables, row.id, userId))
        .map(row => findPerson(tables, row.id))
        .filter(person => person?.displayName);
      return selectPage(people, getSortKey, cursor && getSortKey(cursor), 'ascending');
    },
  };
}
