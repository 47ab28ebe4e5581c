export function createInviteRepository(_tables) {
  return {};
}
