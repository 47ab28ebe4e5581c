export function createContributionRepository(_tables) {
  return {};
}
