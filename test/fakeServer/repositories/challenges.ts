export function createChallengeRepository(_tables) {
  return {};
}
