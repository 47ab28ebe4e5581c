import type { ContentStatus, Contribution, ContributionInput } from '@nabura/domain/contributions';
import { canParticipateInProject } from '@nabura/domain/permissions';
import type { ReviewInput } from '@nabura/domain/reviews';

import type { Database } from '../database/database';
import { buildAccessCondition } from './accessCondition';
import { selectNearestAddress } from './addresses';
import { createStatusQueries } from './contentStatus';
import {
  ACCESS_COLUMNS,
  AUTHOR_JOIN,
  CONTRIBUTION_ACCESS_QUERY,
  SUMMARY_COLUMNS,
} from './contributionSql';
import type { ContributionAccess } from './contributionSql';
import { selectProjectAccess } from './projectAccess';

export type StoredContribution = Omit<Contribution, 'status'> & { status: ContentStatus };

/** Selects each row of `source` as a `Contribution`, in the column `contribution`. */
function selectContribution(source: string): string {
  return `
    SELECT row_to_json(details) AS contribution
    FROM (
      SELECT ${SUMMARY_COLUMNS}, contributions.description, contributions.address,
        projects.title AS "projectTitle", ${selectProjectAccess('$1')} AS "projectAccess",
        contributions.moderation_reason AS "moderationReason",
        ARRAY(
          SELECT json_build_object(
            'reviewStatus', review_status, 'reply', reply, 'createdAt', format_timestamp(created_at)
          )
          FROM reviews WHERE contribution_id = contributions.id ORDER BY id
        ) AS reviews,
        format_timestamp(contributions.updated_at) AS "updatedAt"
      FROM ${source} AS contributions
        JOIN projects ON projects.id = contributions.project_id
        ${AUTHOR_JOIN}
    ) AS details`;
}

const FIND_QUERY = selectContribution('(SELECT * FROM contributions WHERE id = $2)');

const ADDRESS_OR_NEAREST = `coalesce(nullif($8, ''), ${selectNearestAddress('$6', '$7')})`;

const INSERT_QUERY = `
  WITH inserted AS (
    INSERT INTO contributions (author_id, id, theme, title, description, lat, lng, address,
      photo_keys, updated_at, created_at, project_id, type)
    SELECT $1, $2, $3, $4, $5, $6, $7, ${ADDRESS_OR_NEAREST}, $9, $10, $10, $11, $12
    FROM (
      SELECT ${selectProjectAccess('$1')} AS "projectAccess" FROM projects WHERE id = $11
    ) AS project
    WHERE ${buildAccessCondition(canParticipateInProject)}
    ON CONFLICT (id) DO NOTHING
    RETURNING *
  )
  ${selectContribution('inserted')}`;

/** Returns the parameters `$1` to `$10` of an insert or update. */
function listWrittenValues(input: ContributionInput, authorId: string, time: string): unknown[] {
  const { id, theme, title, description, lat, lng, address, photoKeys } = input;
  return [authorId, id, theme, title, description, lat, lng, address, photoKeys, time];
}

export function createContributionRepository(database: Database) {
  return {
    ...createStatusQueries(database, 'contributions'),

    findAccess(id: string, userId: string): Promise<ContributionAccess | null> {
      return database.queryRow(
        `SELECT ${ACCESS_COLUMNS} FROM (${CONTRIBUTION_ACCESS_QUERY}) AS contribution`,
        [userId, id],
      );
    },

    async findById(id: string, userId: string): Promise<StoredContribution | null> {
      const row = await database.queryRow<{ contribution: StoredContribution }>(FIND_QUERY, [
        userId,
        id,
      ]);
      return row?.contribution ?? null;
    },

    /**
     * Fills an empty address. Returns null, and inserts nothing, when the id is taken or the author
     * may not post in the project.
     */
    async insertIfAllowed(
      input: ContributionInput,
      authorId: string,
      createdAt: string,
    ): Promise<Contribution | null> {
      const row = await database.queryRow<{ contribution: Contribution }>(INSERT_QUERY, [
        ...listWrittenValues(input, authorId, createdAt),
        input.projectId,
        input.type,
      ]);
      return row?.contribution ?? null;
    },

    /** Fills an empty address. */
    async update(input: ContributionInput, authorId: string, updatedAt: string): Promise<void> {
      await database.execute(
        `UPDATE contributions SET theme = $3, title = $4, description = $5, lat = $6, lng = $7,
           address = ${ADDRESS_OR_NEAREST}, photo_keys = $9, updated_at = $10
         WHERE author_id = $1 AND id = $2`,
        listWrittenValues(input, authorId, updatedAt),
      );
    },

    /** Also makes the review's status the contribution's. */
    async insertReview(id: string, review: ReviewInput, createdAt: string): Promise<void> {
      await database.execute(
        `WITH review AS (
           INSERT INTO reviews (contribution_id, review_status, reply, created_at)
           VALUES ($1, $2, $3, $4)
         )
         UPDATE contributions SET review_status = $2 WHERE id = $1`,
        [id, review.reviewStatus, review.reply, createdAt],
      );
    },

    /** Serializes changes to the contribution until the transaction ends. */
    async lock(id: string): Promise<void> {
      await database.execute('SELECT FROM contributions WHERE id = $1 FOR NO KEY UPDATE', [id]);
    },

    /**
     * Call this first in a transaction that changes all of a user's content. It cannot deadlock then:
     * such transactions run in turn, and lock comments, contributions and counts in the usual order.
     */
    async lockUserContent(userId: string): Promise<void> {
      await database.execute(`SELECT pg_advisory_xact_lock(hashtext('user content'), 0)`);
      await database.execute(
        `SELECT FROM contributions
         WHERE id = ANY (
           ARRAY(SELECT contribution_id FROM comments WHERE author_id = $1 FOR NO KEY UPDATE)
           || ARRAY(SELECT contribution_id FROM likes WHERE user_id = $1)
           || ARRAY(SELECT id FROM contributions WHERE author_id = $1)
         )
         FOR NO KEY UPDATE`,
        [userId],
      );
    },
  };
}
