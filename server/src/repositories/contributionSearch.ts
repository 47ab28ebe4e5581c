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
const MAX_SORTED_PIN_COUNT = 500;

/**
 * A search reads this many of the newest texts first. A common word fills the page there, and a
 * rarer one has few enough matches to fetch them all through the trigram index.
 */
const SCANNED_TEXT_COUNT = 5000;

/** The trigram index finds a word of 1 or 2 characters only at the start of a word. */
function buildLikePattern(word: string): string {
  return word.length < 3 ? `% ${word}%` : `%${word}%`;
}

/** Selects the page after the cursor `$2`, `$3`. Sorting first limits the look-ups to that page. */
function selectListedPage(matches: string): string {
  return `
    SELECT id FROM (
      SELECT * FROM ${matches} WHERE (created_at, id) < ($2, $3)
      ORDER BY created_at DESC, id DESC OFFSET 0
    ) AS matches
    WHERE (SELECT ${IS_LISTED} FROM contributions WHERE id = matches.id)
    ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`;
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

    /** Lists those whose title contains one of `fragments`, the best title match first. */
    listSimilar(
      userId: string,
      query: SimilarContributionQuery,
      fragments: string[],
    ): Promise<ContributionSummary[]> {
      const boundingBox = getCircleBoundingBox(query, SIMILAR_CONTRIBUTION_RADIUS_M);
      return queryJsonRows(
        database,
        `WITH ${EXCLUSIONS}, matches AS (
           SELECT id, similarity(normalize_search_text(title), normalize_search_text($8)) AS score
           FROM (${selectPinsInBox(query.type)}) AS pins JOIN contributions USING (id)
           WHERE ${matchCircle('$6', '$7', SIMILAR_CONTRIBUTION_RADIUS_M)}
             AND normalize_search_text(title) LIKE ANY (
               ARRAY(SELECT '%' || normalize_search_text(unnest($9::text[])) || '%')
             )
           ORDER BY score DESC, ${NEWEST_FIRST}
           LIMIT ${SIMILAR_CONTRIBUTION_COUNT}
         )
         SELECT ${SUMMARY_COLUMNS} FROM matches JOIN contributions USING (id) ${AUTHOR_JOIN}
         ORDER BY score DESC, ${NEWEST_FIRST}`,
        [userId, ...boundingBox, query.lat, query.lng, query.title, fragments],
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
        (_word, index) => `search_text LIKE (SELECT normalize_search_text($${index + 4}))`,
      );
      const hasAllWords = conditions.join(' AND ');

      return queryJsonRows(
        database,
        `WITH ${EXCLUSIONS},
           newest_matches AS (
             SELECT id, created_at FROM (
               SELECT * FROM contribution_search_texts WHERE (created_at, id) < ($2, $3)
               ORDER BY created_at DESC, id DESC LIMIT ${SCANNED_TEXT_COUNT}
             ) AS newest_texts
             WHERE ${hasAllWords}
           ),
           all_matches AS MATERIALIZED (
             SELECT id, created_at FROM contribution_search_texts WHERE ${hasAllWords}
           ),
           newest_page AS (${selectListedPage('newest_matches')}),
           overflow AS (SELECT FROM newest_page OFFSET ${PAGE_QUERY_LIMIT - 1}),
           page AS (
             SELECT id FROM newest_page WHERE EXISTS (TABLE overflow)
             UNION ALL
             SELECT id FROM (${selectListedPage('all_matches')}) AS indexed_page
             WHERE NOT EXISTS (TABLE overflow)
           )
         SELECT ${SUMMARY_COLUMNS} FROM page JOIN contributions USING (id) ${AUTHOR_JOIN}
         ORDER BY ${NEWEST_FIRST}`,
        [userId, time, id, ...words.map(buildLikePattern)],
      );
    },
  };
}
