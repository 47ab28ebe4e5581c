export function createTraceRepository(_tables) {
  return {};
}
