import { deleteRows, matchFields } from '../rows';

export function createStatusQueries(tables, tableName) {
  function updateUndeletedRows(fields, update) {
    tables[tableName]
      .filter(row => row.status !== 'deleted')
      .filter(matchFields(fields))
      .forEach(row => Object.assign(row, update));
  }

  return {
    moderate: async (id, status, moderationReason) =>
      updateUndeletedRows({ id }, { status, moderationReason }),
    delete: async (id, deletedAt) => updateUndeletedRows({ id }, { status: 'deleted', deletedAt }),
    deleteByAuthor: async (authorId, deletedAt) =>
      updateUndeletedRows({ authorId }, { status: 'deleted', deletedAt }),
    purge: async deletedBefore =>
      deleteRows(tables[tableName], row => row.deletedAt < deletedBefore).map(row => row.id),
  };
}
