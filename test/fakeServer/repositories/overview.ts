export function createOverviewRepository(_tables) {
  return {};
}
