import { measureDistanceM, NEARBY_RADIUS_M } from '@nabura/domain/geometry';
import { canReadProject } from '@nabura/domain/permissions';
import { measureZoneDistanceM } from '@nabura/domain/zones';

import { getCreationCursor } from '../../../server/src/pagination';
import { matchFields, selectPage } from '../rows';
import { listSummaries } from './contributionRows';
import { findProjectAccess } from './projects';

export function createFeedRepository(tables) {
  function measureRowDistanceM(row, position) {
    const { zone } = tables.projects.find(matchFields({ id: row.projectId }));
    return row.type === 'challenge'
      ? measureZoneDistanceM(position, zone)
      : measureDistanceM(position, row);
  }

  return {
    async list(userId, { position, type, cursor }) {
      const isJoined = ({ projectId }) =>
        tables.memberships.some(matchFields({ projectId, userId }));
      const isNearby = row => position && measureRowDistanceM(row, position) <= NEARBY_RADIUS_M;
      const isMatch = row => (!type || row.type === type) && (isJoined(row) || isNearby(row));

      const activities = [
        ...tables.events.map(row => ({ ...row, type: 'event' })),
        ...tables.challenges.map(row => ({ ...row, type: 'challenge' })),
      ]
        .filter(
          row => isMatch(row) && canReadProject(findProjectAccess(tables, row.projectId, userId)),
        )
        .map(row => ({ type: row.type, id: row.id, createdAt: row.createdAt }));

      const rows = [...listSummaries(tables, userId, isMatch), ...activities];
      return selectPage(rows, getCreationCursor, cursor);
    },
  };
}
