import {
  POPULAR_CONTRIBUTION_COUNT,
  SIMILAR_CONTRIBUTION_COUNT,
  SIMILAR_CONTRIBUTION_RADIUS_M,
} from '@nabura/domain/contributions';
import type { ContributionSummary, SimilarContributionQuery } from '@nabura/domain/contributions';
import type { MapQuery } from '@nabura/domain/map';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { getCircleBoundingBox, matchCircle } from './circles';
import {
  AUTHOR_JOIN,
  EXCLUSIONS,
  IS_LISTED,
  NEWEST_FIRST,
  selectPinsInBox,
  SUMMARY_COLUMNS,
} from './contributionSql';
import { AFTER_NEWEST } from './cursorBounds';
import { queryJsonRows } from './jsonQueries';
import { matchOptionalValue } from './optionalFilter';

/**
 * A box with fewer contributions is read and sorted. For a fuller box it is faster to scan all
 * contributions from the most liked down, because matches are then frequent.
 */
const MAX_SORTED_PIN_COUNT = 2000;

/** The trigram index finds a word of 1 or 2 characters only at the start of a word. */
function buildLikePattern(word: string): string {
  return word.length < 3 ? `% ${word}%` : `%${word}%`;
}

export function createContributionSearchRepository(database: Database) {
  return {
    /** Most liked first, then newest first. */
    listPopular(userId: string, { bbox, type }: MapQuery): Promise<ContributionSummary[]> {
      const ranking = `ORDER BY like_count DESC, created_at DESC, id DESC
        LIMIT ${POPULAR_CONTRIBUTION_COUNT}`;

      return queryJsonRows(
        database,
        `WITH ${EXCLUSIONS},
           sample AS (${selectPinsInBox(type)} LIMIT ${MAX_SORTED_PIN_COUNT}),
           overflow AS (SELECT FROM sample OFFSET ${MAX_SORTED_PIN_COUNT - 1}),
           popular AS (
             (SELECT id FROM sample WHERE NOT EXISTS (TABLE overflow) ${ranking})
             UNION ALL
             (SELECT id FROM contributions
              WHERE EXISTS (TABLE overflow) AND status = 'published' AND ${IS_LISTED}
                AND lng BETWEEN $2 AND $4 AND lat BETWEEN $3 AND $5
                AND ${matchOptionalValue('type', '$6', type)}
              ${ranking})
           )
         SELECT ${SUMMARY_COLUMNS} FROM popular JOIN contributions USING (id) ${AUTHOR_JOIN}
         ORDER BY like_count DESC, ${NEWEST_FIRST}`,
        [userId, ...bbox, type],
      );
    },

    /** Best title match first. */
    listSimilar(userId: string, query: SimilarContributionQuery): Promise<ContributionSummary[]> {
      const boundingBox = getCircleBoundingBox(query, SIMILAR_CONTRIBUTION_RADIUS_M);
      return queryJsonRows(
        database,
        `WITH ${EXCLUSIONS}, matches AS (
           SELECT id, similarity(normalize_search_text(title), normalize_search_text($8)) AS score
           FROM (${selectPinsInBox(query.type)}) AS pins JOIN contributions USING (id)
           WHERE ${matchCircle('$6', '$7', SIMILAR_CONTRIBUTION_RADIUS_M)}
           ORDER BY score DESC, ${NEWEST_FIRST}
           LIMIT ${SIMILAR_CONTRIBUTION_COUNT}
         )
         SELECT ${SUMMARY_COLUMNS} FROM matches JOIN contributions USING (id) ${AUTHOR_JOIN}
         ORDER BY score DESC, ${NEWEST_FIRST}`,
        [userId, ...boundingBox, query.lat, query.lng, query.title],
      );
    },

    /**
     * Lists the contributions whose title, description or address contain all `words`, newest
     * first. `words` must not be empty, and each must consist of letters and digits.
     */
    listMatches(
      userId: string,
      words: string[],
      cursor: TimeCursor | null,
    ): Promise<ContributionSummary[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      const conditions = words.map(
        (_word, index) => `search_text LIKE normalize_search_text($${index + 4})`,
      );

      return queryJsonRows(
        database,
        `WITH ${EXCLUSIONS}
         SELECT ${SUMMARY_COLUMNS}
         FROM contribution_search_texts AS texts JOIN contributions USING (id) ${AUTHOR_JOIN}
         WHERE ${conditions.join(' AND ')} AND (texts.created_at, texts.id) < ($2, $3)
           AND ${IS_LISTED}
         ORDER BY texts.created_at DESC, texts.id DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [userId, time, id, ...words.map(buildLikePattern)],
      );
    },
  };
}
