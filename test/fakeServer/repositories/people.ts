export function createPeopleRepository(_tables) {
  return {};
}
