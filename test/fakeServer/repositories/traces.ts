import { traceSchema, traceSummarySchema } from '@nabura/domain/traces';

import { getTraceCursor } from '../../../server/src/services/traces';
import { deleteRows, insertUnique, matchFields, selectPage } from '../rows';

export function createTraceRepository(tables) {
  return {
    async findOwn(id, userId) {
      const row = tables.traces.find(matchFields({ id, userId }));
      return row ? traceSchema.parse(row) : null;
    },

    async listOwn(userId, cursor) {
      const rows = tables.traces.filter(matchFields({ userId }));
      return selectPage(rows, getTraceCursor, cursor).map(row => traceSummarySchema.parse(row));
    },

    insert: async (trace, userId) => insertUnique(tables.traces, { ...trace, userId }),

    async updateOwn(trace, userId) {
      const row = tables.traces.find(matchFields({ id: trace.id, userId }));
      return Boolean(row && Object.assign(row, trace));
    },

    async deleteOwn(id, userId) {
      deleteRows(tables.patternCells, matchFields({ traceId: id, userId }));
      return deleteRows(tables.traces, matchFields({ id, userId })).length > 0;
    },
  };
}
