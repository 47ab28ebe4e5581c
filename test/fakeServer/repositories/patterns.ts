export function createPatternRepository(_tables) {
  return {};
}
