export function createExportRepository(_tables) {
  return {};
}
