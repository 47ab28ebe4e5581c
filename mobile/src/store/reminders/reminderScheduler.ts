import type { LocalNotification } from '../../platform/notifications';
import type { Platform } from '../../platform/platform';

export interface TimedNotification {
  notification: LocalNotification;
  fireAtMs: number;
}

/** Makes the notifications that the system has pending equal to a list. */
export function createReminderScheduler({ clock, crashReporter, notifications }: Platform) {
  let lastRun = Promise.resolve();

  async function reconcileSchedule(schedule: TimedNotification[], signal: AbortSignal) {
    const expectedIds = new Set(schedule.map(({ notification }) => notification.id));
    const scheduledIds = await notifications.listScheduledIds();
    await notifications.cancelNotifications(scheduledIds.filter(id => !expectedIds.has(id)));

    for (const { notification, fireAtMs } of schedule) {
      if (!signal.aborted && fireAtMs > clock.getTimeMs()) {
        await notifications.scheduleNotification(notification, fireAtMs);
      }
    }
  }

  /** Runs after any earlier call. The result stops it, so that none is added after sign-out. */
  function applySchedule(schedule: TimedNotification[]): () => void {
    const controller = new AbortController();
    lastRun = lastRun
      .then(() => reconcileSchedule(schedule, controller.signal))
      .catch(crashReporter.recordError);

    return () => controller.abort();
  }

  return { applySchedule };
}
