export function createResponseRepository(_tables) {
  return {};
}
