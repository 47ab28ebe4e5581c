import type { Questionnaire, QuestionnaireInput } from '@nabura/domain/questionnaires';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { AFTER_NEWEST } from './cursorBounds';
import { selectProjectAccess } from './projectAccess';

/** `$1` is the id of the user who reads. */
const QUESTIONNAIRE_QUERY = `
  SELECT questionnaires.id, project_id AS "projectId", questionnaires.title,
    is_survey AS "isSurvey", questions, opens_at AS "opensAt", closes_at AS "closesAt",
    projects.title AS "projectTitle", ${selectProjectAccess('$1')} AS "projectAccess",
    are_results_published AS "areResultsPublished", response_count AS "responseCount",
    (
      SELECT count(*) FROM responses WHERE user_id = $1 AND questionnaire_id = questionnaires.id
    ) AS "ownResponseCount",
    people.id AS "createdBy", questionnaires.created_at AS "createdAt"
  FROM questionnaires
  JOIN projects ON projects.id = project_id
  LEFT JOIN people ON people.id = questionnaires.created_by`;

const PAGE_AFTER_CURSOR = `(questionnaires.created_at, questionnaires.id) < ($2, $3)
  ORDER BY questionnaires.created_at DESC, questionnaires.id DESC LIMIT ${PAGE_QUERY_LIMIT}`;

function listEditableValues({ title, isSurvey, questions, opensAt, closesAt }: QuestionnaireInput) {
  return [title, isSurvey, JSON.stringify(questions), opensAt, closesAt];
}

export function createQuestionnaireRepository(database: Database) {
  return {
    findById(id: string, userId: string): Promise<Questionnaire | null> {
      return database.queryRow(`${QUESTIONNAIRE_QUERY} WHERE questionnaires.id = $2`, [userId, id]);
    },

    listByProject(
      projectId: string,
      userId: string,
      cursor: TimeCursor | null,
    ): Promise<Questionnaire[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      return database.queryRows(
        `${QUESTIONNAIRE_QUERY} WHERE project_id = $4 AND ${PAGE_AFTER_CURSOR}`,
        [userId, time, id, projectId],
      );
    },

    /** Lists the questionnaires of the user's active projects that close after `closesAfter`. */
    listJoined(
      userId: string,
      closesAfter: string,
      cursor: TimeCursor | null,
    ): Promise<Questionnaire[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      return database.queryRows(
        `${QUESTIONNAIRE_QUERY}
         WHERE project_id IN (SELECT project_id FROM memberships WHERE user_id = $1)
           AND projects.status = 'active' AND (closes_at IS NULL OR closes_at > $4)
           AND ${PAGE_AFTER_CURSOR}`,
        [userId, time, id, closesAfter],
      );
    },

    async insert(
      input: QuestionnaireInput,
      createdBy: string,
      createdAt: string,
    ): Promise<boolean> {
      const rowCount = await database.execute(
        `INSERT INTO questionnaires
           (id, project_id, created_by, created_at, title, is_survey, questions, opens_at, closes_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO NOTHING`,
        [input.id, input.projectId, createdBy, createdAt, ...listEditableValues(input)],
      );
      return rowCount > 0;
    },

    async update(input: QuestionnaireInput, areResultsPublished: boolean): Promise<void> {
      await database.execute(
        `UPDATE questionnaires
         SET are_results_published = $2, title = $3, is_survey = $4, questions = $5,
           opens_at = $6, closes_at = $7
         WHERE id = $1`,
        [input.id, areResultsPublished, ...listEditableValues(input)],
      );
    },

    async delete(id: string): Promise<void> {
      await database.execute('DELETE FROM questionnaires WHERE id = $1', [id]);
    },

    async lock(id: string): Promise<void> {
      await database.execute('SELECT FROM questionnaires WHERE id = $1 FOR NO KEY UPDATE', [id]);
    },
  };
}
