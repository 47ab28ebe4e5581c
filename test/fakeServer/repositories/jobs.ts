export function createJobRepository(tables) {
  return { enqueue: async (name, id) => void tables.jobs.push({ name, id }) };
}
