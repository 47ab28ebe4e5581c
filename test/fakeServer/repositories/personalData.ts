import { matchFields } from '../rows';

export function createPersonalDataRepository(tables) {
  return {
    async listRows(listName, userId) {
      return tables[listName]
        .filter(row => row.status !== 'deleted')
        .filter(row => [row.userId, row.authorId, row.reporterId, row.createdBy].includes(userId));
    },

    listTraceIds: async userId => tables.traces.filter(matchFields({ userId })).map(row => row.id),

    async listPhotoKeys(uploaderId) {
      return tables.photos.filter(matchFields({ uploaderId })).map(row => row.key);
    },
  };
}
