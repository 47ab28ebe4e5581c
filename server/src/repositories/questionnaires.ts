import type { Database } from '../database/database';

export function createQuestionnaireRepository(_database: Database) {
  return {};
}
