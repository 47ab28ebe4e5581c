export function createFeedRepository(_tables) {
  return {};
}
