import { MAX_REMINDER_COUNT } from '@nabura/domain/reminders';
import type { Reminder } from '@nabura/domain/reminders';
import { HOUR_MS } from '@nabura/domain/time';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

const EVENING_HOUR = 18;
const EVENT_LEAD_TIME_MS = HOUR_MS;
const DEADLINE_LEAD_TIME_MS = 3 * HOUR_MS;
const DAYTIME_START_HOUR = 8;

export interface PlannedReminder {
  reminder: Reminder;
  fireAtMs: number;
}

/** The evening before, and once more shortly before. A deadline wakes nobody at night. */
function listFireTimesMs({ subjectType, dueAt }: Reminder): number[] {
  const dueAtMs = Date.parse(dueAt);
  const dueDay = startOfDay(dueAtMs);
  const eveningMs = setHours(subDays(dueDay, 1), EVENING_HOUR).getTime();
  if (subjectType === 'event') {
    return [eveningMs, dueAtMs - EVENT_LEAD_TIME_MS];
  }

  const finalMs = dueAtMs - DEADLINE_LEAD_TIME_MS;
  const isDaytime = finalMs >= setHours(dueDay, DAYTIME_START_HOUR).getTime();
  return isDaytime ? [eveningMs, finalMs] : [eveningMs];
}

/** Returns the next notifications after `nowMs`, no more than the platform keeps. */
export function planReminders(reminders: Reminder[], nowMs: number): PlannedReminder[] {
  return reminders
    .flatMap(reminder => listFireTimesMs(reminder).map(fireAtMs => ({ reminder, fireAtMs })))
    .filter(({ fireAtMs }) => fireAtMs > nowMs)
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
