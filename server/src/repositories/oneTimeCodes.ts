import { SIGN_IN_CODE_MAX_ATTEMPT_COUNT } from '@nabura/domain/auth';
import type { Language } from '@nabura/domain/users';

import type { Database } from '../database/database';

export type CodePurpose = 'sign_in' | 'deletion';

interface OneTimeCode {
  email: string;
  purpose: CodePurpose;
  codeHash: string;
  language: Language;
  expiresAt: string;
}

export function createOneTimeCodeRepository(database: Database) {
  return {
    /** Replaces the previous code of that address and purpose. */
    async upsert({ email, purpose, codeHash, language, expiresAt }: OneTimeCode): Promise<void> {
      await database.execute(
        `INSERT INTO one_time_codes (email, purpose, code_hash, language, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (email, purpose) DO UPDATE
         SET code_hash = $3, language = $4, expires_at = $5, attempt_count = 0`,
        [email, purpose, codeHash, language, expiresAt],
      );
    },

    /** Uses one attempt. Returns false when there is no code, or it is expired or used up. */
    async countAttempt(email: string, purpose: CodePurpose, now: string): Promise<boolean> {
      const rowCount = await database.execute(
        `UPDATE one_time_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND purpose = $2 AND expires_at > $3 AND attempt_count < $4`,
        [email, purpose, now, SIGN_IN_CODE_MAX_ATTEMPT_COUNT],
      );
      return rowCount > 0;
    },

    /** Returns null when `codeHash` does not match. */
    deleteMatching(
      email: string,
      purpose: CodePurpose,
      codeHash: string,
    ): Promise<{ language: Language } | null> {
      return database.queryRow(
        `DELETE FROM one_time_codes WHERE email = $1 AND purpose = $2 AND code_hash = $3
         RETURNING language`,
        [email, purpose, codeHash],
      );
    },

    async deleteExpired(now: string): Promise<void> {
      await database.execute('DELETE FROM one_time_codes WHERE expires_at <= $1', [now]);
    },
  };
}
