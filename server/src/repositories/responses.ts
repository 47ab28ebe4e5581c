import type { ResponseContent } from '@nabura/domain/responses';
import type { AnswerTotal } from '@nabura/domain/results';

import type { Database } from '../database/database';
import type { TimeCursor } from '../pagination';
import { AFTER_NEWEST } from './cursorBounds';

export interface ResponseRow extends ResponseContent {
  userId: string;
  /** Null unless the questionnaire is a survey. */
  surveyorName: string | null;
  submittedAt: string;
}

export interface AnswerTotalRow {
  questionId: string;
  /** Null in the row that counts every answer to the question. */
  value: AnswerTotal['value'] | null;
  count: number;
}

interface ResponseRange {
  questionnaireId: string;
  cursor: TimeCursor | null;
  limit: number;
}

export const RESPONSE_QUERY = `
  SELECT responses.id, questionnaire_id AS "questionnaireId", user_id AS "userId",
    people.display_name AS "surveyorName", answers, lat, lng, accuracy_m AS "accuracyM",
    photo_keys AS "photoKeys", completed_at AS "completedAt", submitted_at AS "submittedAt"
  FROM responses
  JOIN questionnaires ON questionnaires.id = questionnaire_id
  LEFT JOIN people ON people.id = user_id AND questionnaires.is_survey`;

export function getCompletionCursor({ completedAt, id }: ResponseContent): TimeCursor {
  return { time: completedAt, id };
}

export function createResponseRepository(database: Database) {
  /** `condition` receives `conditionValue` as `$5`. */
  function listNewestFirst(range: ResponseRange, condition: string, conditionValue?: string) {
    const { time, id } = range.cursor ?? AFTER_NEWEST;
    return database.queryRows<ResponseRow>(
      `${RESPONSE_QUERY}
       WHERE questionnaire_id = $1 AND (completed_at, responses.id) < ($2, $3) AND (${condition})
       ORDER BY completed_at DESC, responses.id DESC LIMIT $4`,
      [range.questionnaireId, time, id, range.limit, conditionValue],
    );
  }

  return {
    findById(id: string): Promise<ResponseRow | null> {
      return database.queryRow(`${RESPONSE_QUERY} WHERE responses.id = $1`, [id]);
    },

    /** With `questionId`, lists only the responses that answer that question. */
    list(range: ResponseRange, questionId?: string): Promise<ResponseRow[]> {
      return listNewestFirst(range, '$5::text IS NULL OR answers ? $5', questionId);
    },

    listByUser(range: ResponseRange, userId: string): Promise<ResponseRow[]> {
      return listNewestFirst(range, 'user_id = $5', userId);
    },

    listTotals(questionnaireId: string): Promise<AnswerTotalRow[]> {
      return database.queryRows(
        `SELECT question_id AS "questionId", value, response_count AS count
         FROM answer_totals WHERE questionnaire_id = $1`,
        [questionnaireId],
      );
    },

    async insert(content: ResponseContent, userId: string, submittedAt: string): Promise<boolean> {
      const { id, questionnaireId, answers, lat, lng, accuracyM, photoKeys, completedAt } = content;
      const rowCount = await database.execute(
        `INSERT INTO responses (
           id, questionnaire_id, user_id, answers, lat, lng, accuracy_m, photo_keys,
           completed_at, submitted_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO NOTHING`,
        [
          id,
          questionnaireId,
          userId,
          answers,
          lat,
          lng,
          accuracyM,
          photoKeys,
          completedAt,
          submittedAt,
        ],
      );
      return rowCount > 0;
    },
  };
}
