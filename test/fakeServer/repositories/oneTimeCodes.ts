import { SIGN_IN_CODE_MAX_ATTEMPT_COUNT } from '@nabura/domain/auth';

import { deleteRows, matchFields } from '../rows';

export function createOneTimeCodeRepository(tables) {
  return {
    async upsert(code) {
      deleteRows(tables.oneTimeCodes, matchFields({ email: code.email, purpose: code.purpose }));
      tables.oneTimeCodes.push({ ...code, attemptCount: 0 });
    },

    async countAttempt(email, purpose, now) {
      const row = tables.oneTimeCodes.find(matchFields({ email, purpose }));
      if (!row || row.expiresAt <= now || row.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPT_COUNT) {
        return false;
      }
      row.attemptCount += 1;
      return true;
    },

    async deleteMatching(email, purpose, codeHash) {
      return deleteRows(tables.oneTimeCodes, matchFields({ email, purpose, codeHash }))[0] ?? null;
    },
  };
}
