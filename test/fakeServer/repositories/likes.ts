export function createLikeRepository(_tables) {
  return {};
}
