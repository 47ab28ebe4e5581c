import type { Contribution } from '@nabura/domain/contributions';

import type { Database } from '../database/database';
import type { TimeCursor } from '../pagination';
import { AUTHOR_JOIN } from './contributionSql';
import { BEFORE_OLDEST } from './cursorBounds';
import { RESPONSE_QUERY } from './responses';
import type { ResponseRow } from './responses';

export const EXPORT_BATCH_SIZE = 200;

export interface ContributionExportRow extends Pick<
  Contribution,
  | 'id'
  | 'type'
  | 'theme'
  | 'title'
  | 'description'
  | 'address'
  | 'lat'
  | 'lng'
  | 'photoKeys'
  | 'likeCount'
  | 'commentCount'
  | 'reviewStatus'
  | 'createdAt'
> {
  authorName: string | null;
  /** The latest official reply. */
  reply: string | null;
  repliedAt: string | null;
}

/** Each function returns one batch, oldest first, so a slow download holds no connection. */
export function createExportRepository(database: Database) {
  return {
    listResponses(questionnaireId: string, cursor: TimeCursor | null): Promise<ResponseRow[]> {
      const { time, id } = cursor ?? BEFORE_OLDEST;
      return database.queryRows(
        `${RESPONSE_QUERY}
         WHERE questionnaire_id = $1 AND (completed_at, responses.id) > ($2, $3)
         ORDER BY completed_at, responses.id LIMIT ${EXPORT_BATCH_SIZE}`,
        [questionnaireId, time, id],
      );
    },

    listContributions(
      projectId: string,
      cursor: TimeCursor | null,
    ): Promise<ContributionExportRow[]> {
      const { time, id } = cursor ?? BEFORE_OLDEST;
      return database.queryRows(
        `SELECT contributions.id, type, theme, title, description, address, lat, lng,
           photo_keys AS "photoKeys", like_count AS "likeCount", comment_count AS "commentCount",
           review_status AS "reviewStatus", contributions.created_at AS "createdAt",
           people.display_name AS "authorName", review.reply, review.created_at AS "repliedAt"
         FROM contributions ${AUTHOR_JOIN}
         LEFT JOIN LATERAL (
           SELECT reply, created_at FROM reviews WHERE contribution_id = contributions.id
           ORDER BY reviews.id DESC LIMIT 1
         ) AS review ON true
         WHERE project_id = $1 AND status = 'published'
           AND (contributions.created_at, contributions.id) > ($2, $3)
         ORDER BY contributions.created_at, contributions.id LIMIT ${EXPORT_BATCH_SIZE}`,
        [projectId, time, id],
      );
    },
  };
}
