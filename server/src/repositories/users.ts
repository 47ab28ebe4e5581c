import type { Person, User, UserUpdate } from '@nabura/domain/users';

import type { Database } from '../database/database';

type NewUser = Pick<User, 'id' | 'email' | 'language' | 'createdAt'>;

const USER_COLUMNS = `
  id, email, display_name AS "displayName", '/media/' || avatar_key AS "avatarUrl", language, theme,
  is_discoverable AS "isDiscoverable",
  muted_notification_categories AS "mutedNotificationCategories",
  EXISTS (SELECT FROM organiser_grants WHERE email = users.email)
    OR EXISTS (SELECT FROM memberships WHERE user_id = users.id AND role = 'organiser')
    AS "canCreateProjects",
  terms_accepted_at AS "termsAcceptedAt", created_at AS "createdAt",
  deletion_requested_at AS "deletionRequestedAt"`;

export function createUserRepository(database: Database) {
  return {
    findById(userId: string): Promise<User | null> {
      return database.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
    },

    findByEmail(email: string): Promise<User | null> {
      return database.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
    },

    /** Returns null for a former member. */
    async findPerson(userId: string): Promise<Person | null> {
      const row = await database.queryRow<{ person: Person }>(
        'SELECT person FROM people WHERE id = $1',
        [userId],
      );
      return row?.person ?? null;
    },

    /** Does nothing when `email` already has an account. */
    async insert({ id, email, language, createdAt }: NewUser): Promise<void> {
      await database.execute(
        `INSERT INTO users (id, email, language, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO NOTHING`,
        [id, email, language, createdAt],
      );
    },

    async update(userId: string, update: UserUpdate, updatedAt: string): Promise<void> {
      await database.execute(
        `UPDATE users SET
           display_name = coalesce($2, display_name),
           avatar_key = CASE WHEN $3 THEN $4 ELSE avatar_key END,
           language = coalesce($5, language),
           theme = coalesce($6, theme),
           is_discoverable = coalesce($7, is_discoverable),
           muted_notification_categories = coalesce($8, muted_notification_categories),
           terms_accepted_at = coalesce(terms_accepted_at, $9)
         WHERE id = $1`,
        [
          userId,
          update.displayName,
          update.avatarKey !== undefined,
          update.avatarKey,
          update.language,
          update.theme,
          update.isDiscoverable,
          update.mutedNotificationCategories,
          update.hasAcceptedTerms ? updatedAt : null,
        ],
      );
    },

    async insertOrganiserGrant(email: string): Promise<void> {
      await database.execute(
        'INSERT INTO organiser_grants (email) VALUES ($1) ON CONFLICT DO NOTHING',
        [email],
      );
    },
  };
}
