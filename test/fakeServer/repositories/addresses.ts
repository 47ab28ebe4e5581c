export function createAddressRepository(_tables) {
  return {};
}
