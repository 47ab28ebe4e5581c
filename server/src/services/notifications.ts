import { listUnmutedKinds } from '@nabura/domain/notifications';
import type { Notification, ReadMarker, UnreadCount } from '@nabura/domain/notifications';
import type { Page, PageQuery } from '@nabura/domain/pagination';
import type { Reminder } from '@nabura/domain/reminders';
import { DAY_MS } from '@nabura/domain/time';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, getCreationCursor, timeCursorSchema } from '../pagination';
import type { InboxFilter } from '../repositories/inbox';
import { getUser } from './users';

const RETENTION_MS = 180 * DAY_MS;

async function getInboxFilter(dependencies: Dependencies, userId: string): Promise<InboxFilter> {
  const user = await getUser(dependencies, userId);
  return {
    kinds: listUnmutedKinds(user.mutedNotificationCategories),
    now: getTimestamp(dependencies.clock),
  };
}

export async function listNotifications(
  dependencies: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Notification>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const filter = await getInboxFilter(dependencies, userId);

  const rows = await dependencies.repositories.inbox.list(userId, filter, cursor);
  return createPage(rows, getCreationCursor);
}

export async function countUnreadNotifications(
  dependencies: Dependencies,
  userId: string,
): Promise<UnreadCount> {
  const filter = await getInboxFilter(dependencies, userId);
  return { unreadCount: await dependencies.repositories.inbox.countUnread(userId, filter) };
}

/** A `readUntil` in the future counts as now, so that later notifications arrive unread. */
export async function markNotificationsRead(
  { clock, repositories }: Dependencies,
  userId: string,
  { readUntil }: ReadMarker,
): Promise<void> {
  const now = getTimestamp(clock);
  await repositories.inbox.advanceReadMarker(userId, readUntil < now ? readUntil : now);
}

export async function listReminders(
  { clock, repositories }: Dependencies,
  userId: string,
): Promise<Page<Reminder>> {
  const items = await repositories.reminders.list(userId, getTimestamp(clock));
  return { items, nextCursor: null };
}

export function deleteOldNotifications({ clock, repositories }: Dependencies): Promise<void> {
  return repositories.notifications.deleteOlderThan(getTimestamp(clock, -RETENTION_MS));
}
