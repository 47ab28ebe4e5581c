import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { planReminders } from '../../store/reminders/reminderPlan';
import type { PlannedReminder } from '../../store/reminders/reminderPlan';
import { createReminderScheduler } from '../../store/reminders/reminderScheduler';
import type { TimedNotification } from '../../store/reminders/reminderScheduler';
import { useCurrentUser } from '../useCurrentUser';
import { useFormatters } from '../useFormatters';
import { useStoredPermission } from './useNotificationPermission';
import { useReminders } from './useReminders';

/** Keeps the system's pending notifications in line with the user's reminders. */
export function useReminderScheduling(): void {
  const { t } = useTranslation('notifications');
  const platform = usePlatform();
  const { clock, lifecycle } = platform;
  const { formatInstant, formatTime } = useFormatters();
  const scheduler = useMemo(() => createReminderScheduler(platform), [platform]);
  const reminders = useReminders();
  const isMuted = useCurrentUser().mutedNotificationCategories.includes('reminders');
  const isEnabled = useStoredPermission() === 'granted' && !isMuted;
  // Each return to the app schedules reminders that did not fit within the platform's limit before.
  const isInForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground);

  useEffect(() => {
    function toTimedNotification({ reminder, fireAtMs }: PlannedReminder): TimedNotification {
      const { subjectType, subjectId, subjectTitle, placeName, dueAt } = reminder;
      const notification = {
        id: `reminder:${subjectId}:${fireAtMs}`,
        channel: { id: 'reminders', name: t('channels.reminders') },
        title: subjectTitle,
        body: t(`reminders.${subjectType}`, {
          weekday: formatInstant(dueAt, { weekday: 'long' }),
          time: formatTime(dueAt),
          place: placeName,
        }),
        url: `nabura://${subjectType}/${subjectId}`,
      };
      return { notification, fireAtMs };
    }

    if (!reminders) {
      return undefined;
    }

    const plan = isEnabled ? planReminders(reminders, clock.getTimeMs()) : [];
    return scheduler.applySchedule(plan.map(toTimedNotification));
  }, [reminders, isEnabled, isInForeground, scheduler, clock, t, formatInstant, formatTime]);
}
