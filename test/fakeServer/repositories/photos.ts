import { deleteRows, matchFields } from '../rows';

export function createPhotoRepository(tables) {
  return {
    async findByKey(key) {
      const photo = tables.photos.find(matchFields({ key }));
      const owners = tables.photoAttachments
        .filter(matchFields({ photoKey: key }))
        .map(row => ({ type: row.ownerType, id: row.ownerId }));
      return photo ? { uploaderId: photo.uploaderId, owners } : null;
    },

    async insert(key, uploaderId, createdAt) {
      tables.photos.push({ key, uploaderId, createdAt });
    },

    async attach(owner, keys, uploaderId) {
      const ownKeys = keys.filter(key => tables.photos.some(matchFields({ key, uploaderId })));
      for (const photoKey of ownKeys) {
        tables.photoAttachments.push({ photoKey, ownerType: owner.type, ownerId: owner.id });
      }
      return ownKeys;
    },

    async detach(ownerType, ownerIds) {
      deleteRows(
        tables.photoAttachments,
        row => row.ownerType === ownerType && ownerIds.includes(row.ownerId),
      );
    },

    listOrphanedKeys: async () => [],
  };
}
