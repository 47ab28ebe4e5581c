export function createEventRepository(_tables) {
  return {};
}
