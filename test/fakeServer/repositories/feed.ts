import { measureDistanceM, NEARBY_RADIUS_M } from '@nabura/domain/geometry';

import { getCreationCursor } from '../../../server/src/pagination';
import { matchFields, selectPage } from '../rows';
import { listSummaries } from './contributionRows';

export function createFeedRepository(tables) {
  return {
    async list(userId, { position, type, cursor }) {
      const isJoined = ({ projectId }) =>
        tables.memberships.some(matchFields({ projectId, userId }));
      const isNearby = row => position && measureDistanceM(row, position) <= NEARBY_RADIUS_M;

      const rows = listSummaries(tables, userId, row => isJoined(row) || isNearby(row));
      return selectPage(
        rows.filter(row => !type || row.type === type),
        getCreationCursor,
        cursor,
      );
    },
  };
}
