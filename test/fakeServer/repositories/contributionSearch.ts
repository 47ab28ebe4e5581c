import {
  POPULAR_CONTRIBUTION_COUNT,
  SIMILAR_CONTRIBUTION_COUNT,
  SIMILAR_CONTRIBUTION_RADIUS_M,
} from '@nabura/domain/contributions';
import { isInsideBoundingBox, measureDistanceM } from '@nabura/domain/geometry';

import { getCreationCursor } from '../../../server/src/pagination';
import { normalizeSearchText, selectPage } from '../rows';
import { getRankCursor, listSummaries } from './contributionRows';

/** Stands in for trigram similarity. */
function countSharedWords(left, right) {
  const words = normalizeSearchText(left).split(' ').filter(Boolean);
  return words.filter(word => normalizeSearchText(right).includes(word)).length;
}

export function createContributionSearchRepository(tables) {
  return {
    async listPopular(userId, { bbox, type }) {
      const isMatch = row => isInsideBoundingBox(row, bbox) && (!type || row.type === type);
      const rows = listSummaries(tables, userId, isMatch);
      return selectPage(rows, getRankCursor, null).slice(0, POPULAR_CONTRIBUTION_COUNT);
    },

    async listSimilar(userId, query, fragments) {
      const isMatch = row =>
        row.type === query.type &&
        measureDistanceM(row, query) <= SIMILAR_CONTRIBUTION_RADIUS_M &&
        countSharedWords(fragments.join(' '), row.title) > 0;
      const getSortKey = row => ({
        score: countSharedWords(query.title, row.title),
        ...getCreationCursor(row),
      });

      const rows = listSummaries(tables, userId, isMatch);
      return selectPage(rows, getSortKey, null).slice(0, SIMILAR_CONTRIBUTION_COUNT);
    },

    async listMatches(userId, words, cursor) {
      const rows = listSummaries(tables, userId, row => {
        const text = normalizeSearchText(['', row.title, row.description, row.address].join(' '));
        return words.every(word =>
          text.includes(normalizeSearchText(word.length < 3 ? ` ${word}` : word)),
        );
      });
      return selectPage(rows, getCreationCursor, cursor);
    },
  };
}
