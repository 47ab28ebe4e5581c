export function createHealthRepository(_tables) {
  return { checkConnection: async () => {} };
}
