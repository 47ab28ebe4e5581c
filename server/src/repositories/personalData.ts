import type { Database } from '../database/database';

/** The lists of a data export. `$1` is the user's id. */
const QUERIES_BY_LIST_NAME = {
  memberships: `
    SELECT project_id AS "projectId", role, joined_at AS "joinedAt"
    FROM memberships WHERE user_id = $1 ORDER BY joined_at`,
  bans: `
    SELECT project_id AS "projectId", created_at AS "createdAt"
    FROM bans WHERE user_id = $1 ORDER BY created_at`,
  invites: `
    SELECT code, project_id AS "projectId", expires_at AS "expiresAt"
    FROM invites WHERE created_by = $1 ORDER BY expires_at`,
  contributions: `
    SELECT id, project_id AS "projectId", type, theme, title, description, lat, lng, address,
      photo_keys AS "photoKeys", status, moderation_reason AS "moderationReason",
      created_at AS "createdAt", updated_at AS "updatedAt"
    FROM contributions WHERE author_id = $1 AND status <> 'deleted' ORDER BY created_at`,
  comments: `
    SELECT id, contribution_id AS "contributionId", body, status,
      moderation_reason AS "moderationReason", created_at AS "createdAt"
    FROM comments WHERE author_id = $1 AND status <> 'deleted' ORDER BY created_at`,
  likes: `
    SELECT contribution_id AS "contributionId", created_at AS "createdAt"
    FROM likes WHERE user_id = $1 ORDER BY created_at`,
  responses: `
    SELECT id, questionnaire_id AS "questionnaireId", answers, lat, lng, accuracy_m AS "accuracyM",
      photo_keys AS "photoKeys", completed_at AS "completedAt", submitted_at AS "submittedAt"
    FROM responses WHERE user_id = $1 ORDER BY completed_at`,
  rsvps: `
    SELECT event_id AS "eventId", answer, updated_at AS "updatedAt"
    FROM rsvps WHERE user_id = $1 ORDER BY updated_at`,
  challengeParticipations: `
    SELECT challenge_id AS "challengeId", joined_at AS "joinedAt"
    FROM challenge_participations WHERE user_id = $1 ORDER BY joined_at`,
  notifications: `
    SELECT kind, subject_id AS "subjectId", created_at AS "createdAt"
    FROM notifications WHERE user_id = $1 ORDER BY created_at`,
  flags: `
    SELECT id, target_type AS "targetType", target_id AS "targetId", reason, note,
      created_at AS "createdAt"
    FROM flags WHERE reporter_id = $1 ORDER BY created_at`,
  blocks: `
    SELECT blocked_user_id AS "blockedUserId", created_at AS "createdAt"
    FROM blocks WHERE user_id = $1 ORDER BY created_at`,
  supportMessages: `
    SELECT id, body, created_at AS "createdAt"
    FROM support_messages WHERE user_id = $1 ORDER BY created_at`,
};

type ListName = keyof typeof QUERIES_BY_LIST_NAME;

export const PERSONAL_LIST_NAMES = Object.keys(QUERIES_BY_LIST_NAME) as ListName[];

export function createPersonalDataRepository(database: Database) {
  return {
    listRows(listName: ListName, userId: string): Promise<object[]> {
      return database.queryRows(QUERIES_BY_LIST_NAME[listName], [userId]);
    },

    async listTraceIds(userId: string): Promise<string[]> {
      const rows = await database.queryRows<{ id: string }>(
        'SELECT id FROM traces WHERE user_id = $1 ORDER BY started_at',
        [userId],
      );
      return rows.map(row => row.id);
    },

    async listPhotoKeys(userId: string): Promise<string[]> {
      const rows = await database.queryRows<{ key: string }>(
        'SELECT key FROM photos WHERE uploader_id = $1 ORDER BY created_at',
        [userId],
      );
      return rows.map(row => row.key);
    },
  };
}
