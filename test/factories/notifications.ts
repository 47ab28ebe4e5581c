import { readAllPages, readBody } from './clients';

export function readNotifications(account) {
  return readAllPages(account.client, '/me/notifications');
}

export async function readNotificationKinds(account) {
  return (await readNotifications(account)).map(notification => notification.kind);
}

export async function readUnreadCount(account) {
  return (await readBody(account.client.get('/me/notifications/unread-count'))).unreadCount;
}

export function setReadMarker(account, readUntil) {
  return account.client.put('/me/notifications/read-marker', { readUntil });
}
