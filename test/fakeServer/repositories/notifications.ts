export function createNotificationRepository(_tables) {
  return {};
}
