import type { ChallengeSummary } from '@nabura/domain/challenges';
import type { EventSummary, RsvpAnswer } from '@nabura/domain/events';
import type { Reminder } from '@nabura/domain/reminders';

import { notificationsApi } from '../notificationsApi';

/** A subject's id with its reminder, or with null when it no longer needs one. */
export type ReminderChange = [subjectId: string, reminder: Reminder | null];

/** Holds the event rather than its id, so that its reminder can be scheduled offline. */
export interface UnsentRsvp {
  event: EventSummary;
  answer: RsvpAnswer;
}

export interface UnsentParticipation {
  challenge: ChallengeSummary;
  isParticipating: boolean;
}

export function getRsvpChange({ event, answer }: UnsentRsvp): ReminderChange {
  const { id: subjectId, title: subjectTitle, placeName, startsAt: dueAt } = event;
  const reminder: Reminder = { subjectType: 'event', subjectId, subjectTitle, placeName, dueAt };
  return [subjectId, answer === 'going' ? reminder : null];
}

export function getParticipationChange({
  challenge,
  isParticipating,
}: UnsentParticipation): ReminderChange {
  const { id: subjectId, title: subjectTitle, endsAt: dueAt, progressValue, target } = challenge;
  if (!isParticipating || progressValue >= target) {
    return [subjectId, null];
  }
  return [subjectId, { subjectType: 'challenge', subjectId, subjectTitle, placeName: null, dueAt }];
}

export function applyReminderChanges(reminders: Reminder[], changes: ReminderChange[]): Reminder[] {
  const entries = reminders.map((reminder): ReminderChange => [reminder.subjectId, reminder]);
  return [...new Map([...entries, ...changes]).values()].filter(reminder => reminder !== null);
}

/** Keeps the reminder right even if the app closes before the list is fetched again. */
export function updateCachedReminders(change: ReminderChange) {
  return notificationsApi.util.updateQueryData('listReminders', undefined, page => {
    page.items = applyReminderChanges(page.items, [change]);
  });
}
