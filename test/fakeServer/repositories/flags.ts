export function createFlagRepository(_tables) {
  return {};
}
