import { getCreationCursor } from '../../../server/src/pagination';
import { deleteRows, insertUnique, matchFields, selectPage } from '../rows';
import { findProjectAccess } from './projects';

export function createQuestionnaireRepository(tables) {
  function listQuestionnaires(userId, isMatch) {
    return tables.questionnaires.filter(isMatch).map(row => {
      const responses = tables.responses.filter(matchFields({ questionnaireId: row.id }));
      return {
        ...row,
        projectTitle: tables.projects.find(matchFields({ id: row.projectId })).title,
        projectAccess: findProjectAccess(tables, row.projectId, userId),
        responseCount: responses.length,
        ownResponseCount: responses.filter(matchFields({ userId })).length,
      };
    });
  }

  return {
    findById: async (id, userId) => listQuestionnaires(userId, matchFields({ id }))[0] ?? null,

    listByProject: async (projectId, userId, cursor) =>
      selectPage(listQuestionnaires(userId, matchFields({ projectId })), getCreationCursor, cursor),

    async listJoined(userId, closesAfter, cursor) {
      const rows = listQuestionnaires(userId, row => !row.closesAt || row.closesAt > closesAfter);
      const isJoined = ({ projectAccess: { role, status } }) => role && status === 'active';
      return selectPage(rows.filter(isJoined), getCreationCursor, cursor);
    },

    insert: async (input, createdBy, createdAt) =>
      insertUnique(tables.questionnaires, {
        ...input,
        areResultsPublished: false,
        createdBy,
        createdAt,
      }),

    async update(input, areResultsPublished) {
      const row = tables.questionnaires.find(matchFields({ id: input.id }));
      Object.assign(row, input, { areResultsPublished });
    },

    delete: async id => void deleteRows(tables.questionnaires, matchFields({ id })),
    lock: async () => {},
  };
}
