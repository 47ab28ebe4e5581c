export function createMapRepository(_tables) {
  return {};
}
