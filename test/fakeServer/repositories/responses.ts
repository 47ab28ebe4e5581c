import { getCompletionCursor } from '../../../server/src/repositories/responses';
import { insertUnique, matchFields, selectPage } from '../rows';
import { findPerson } from './users';

export function listResponseRows(tables, fields) {
  return tables.responses.filter(matchFields(fields)).map(row => {
    const { isSurvey } = tables.questionnaires.find(matchFields({ id: row.questionnaireId }));
    const surveyor = isSurvey ? findPerson(tables, row.userId) : null;
    return { ...row, surveyorName: surveyor?.displayName ?? null };
  });
}

export function createResponseRepository(tables) {
  function listNewestFirst({ questionnaireId, cursor, limit }, isMatch) {
    const rows = listResponseRows(tables, { questionnaireId }).filter(isMatch);
    return selectPage(rows, getCompletionCursor, cursor, 'descending', limit);
  }

  return {
    findById: async id => listResponseRows(tables, { id })[0] ?? null,

    list: async (range, questionId) =>
      listNewestFirst(range, row => !questionId || questionId in row.answers),

    listByUser: async (range, userId) => listNewestFirst(range, matchFields({ userId })),

    async listTotals(questionnaireId) {
      const countedValues = listResponseRows(tables, { questionnaireId })
        .flatMap(row => Object.entries(row.answers))
        .flatMap(([questionId, answer]) =>
          [null, answer].flat().map(value => ({ questionId, value })),
        );

      const totals = [];
      for (const fields of countedValues) {
        insertUnique(totals, { ...fields, count: 0 }, ['questionId', 'value']);
        totals.find(matchFields(fields)).count += 1;
      }
      return totals;
    },

    insert: async (content, userId, submittedAt) =>
      insertUnique(tables.responses, { ...content, userId, submittedAt }),
  };
}
