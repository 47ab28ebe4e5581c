export function createCommentRepository(_tables) {
  return {};
}
