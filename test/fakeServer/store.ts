import { createRepositories } from './repositories/createRepositories';
import { createTables } from './tables';

function copyTables(tables) {
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [name, rows.map(row => ({ ...row }))]),
  );
}

export function createMemoryStore() {
  const tables = createTables();
  const repositories = createRepositories(tables);

  // The repositories never wait for I/O, so no other request runs during a transaction.
  async function runTransaction(work) {
    const snapshot = copyTables(tables);
    try {
      return await work(repositories);
    } catch (error) {
      Object.assign(tables, snapshot);
      throw error;
    }
  }

  return { tables, repositories, runTransaction };
}

export function createMemoryMediaStorage() {
  const filesByKey = new Map();

  return {
    savePhoto: async (key, files) => void filesByKey.set(key, files),
    readPhoto: async (key, size) => filesByKey.get(key)?.[size] ?? null,
    deletePhoto: async key => void filesByKey.delete(key),
  };
}
