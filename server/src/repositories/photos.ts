import type { Database } from '../database/database';

export type PhotoOwnerType = 'avatar' | 'contribution' | 'response';

/** What shows a photo. The `id` of an avatar is the user's. */
export interface PhotoOwner {
  type: PhotoOwnerType;
  id: string;
}

interface Photo {
  uploaderId: string | null;
  owners: PhotoOwner[];
}

const IS_UNATTACHED = 'NOT EXISTS (SELECT FROM photo_attachments WHERE photo_key = photos.key)';

export function createPhotoRepository(database: Database) {
  return {
    findByKey(key: string): Promise<Photo | null> {
      return database.queryRow(
        `SELECT uploader_id AS "uploaderId",
           ARRAY(
             SELECT json_build_object('type', owner_type, 'id', owner_id)
             FROM photo_attachments WHERE photo_key = photos.key
           ) AS owners
         FROM photos WHERE key = $1`,
        [key],
      );
    },

    async insert(key: string, uploaderId: string, createdAt: string): Promise<void> {
      await database.execute(
        'INSERT INTO photos (key, uploader_id, created_at) VALUES ($1, $2, $3)',
        [key, uploaderId, createdAt],
      );
    },

    /** Attaches those of `keys` that `uploaderId` uploaded, and returns them. */
    async attach(owner: PhotoOwner, keys: string[], uploaderId: string): Promise<string[]> {
      const rows = await database.queryRows<{ key: string }>(
        `WITH uploads AS (
           SELECT key FROM photos WHERE key = ANY($3) AND uploader_id = $4 FOR SHARE
         ), attachments AS (
           INSERT INTO photo_attachments (photo_key, owner_type, owner_id)
           SELECT key, $1, $2 FROM uploads
           ON CONFLICT DO NOTHING
         )
         SELECT key FROM uploads`,
        [owner.type, owner.id, keys, uploaderId],
      );
      return rows.map(row => row.key);
    },

    /** A scheduled job deletes the photos that are left without an owner. */
    async detach(ownerType: PhotoOwnerType, ownerIds: string[]): Promise<void> {
      await database.execute(
        'DELETE FROM photo_attachments WHERE owner_type = $1 AND owner_id = ANY($2)',
        [ownerType, ownerIds],
      );
    },

    /** Without an uploader a photo cannot be attached, so its files can be deleted safely. */
    async clearUploaderOfUnattached(uploadedBefore: string): Promise<void> {
      await database.execute(
        `UPDATE photos SET uploader_id = NULL WHERE created_at < $1 AND ${IS_UNATTACHED}`,
        [uploadedBefore],
      );
    },

    async listOrphanedKeys(): Promise<string[]> {
      const rows = await database.queryRows<{ key: string }>(
        `SELECT key FROM photos WHERE uploader_id IS NULL AND ${IS_UNATTACHED}`,
      );
      return rows.map(row => row.key);
    },

    async delete(key: string): Promise<void> {
      await database.execute('DELETE FROM photos WHERE key = $1', [key]);
    },
  };
}
