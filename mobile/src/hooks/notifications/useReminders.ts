import type { Reminder } from '@nabura/domain/reminders';
import { useMemo } from 'react';

import { useListRemindersQuery } from '../../store/notificationsApi';
import { participationKind, rsvpKind } from '../../store/outbox/activityKinds';
import type { UnsentParticipation, UnsentRsvp } from '../../store/outbox/activityKinds';
import { responseKind } from '../../store/outbox/questionnaireKinds';
import { useOutboxItems } from '../useOutbox';

/** A subject's id with its reminder, or with null when it needs none. */
type ReminderEntry = [subjectId: string, reminder: Reminder | null];

function toRsvpEntry({ event, answer }: UnsentRsvp): ReminderEntry {
  const { id: subjectId, title: subjectTitle, placeName, startsAt: dueAt } = event;
  const reminder: Reminder = { subjectType: 'event', subjectId, subjectTitle, placeName, dueAt };
  return [subjectId, answer === 'going' ? reminder : null];
}

function toParticipationEntry({ challenge, isParticipating }: UnsentParticipation): ReminderEntry {
  const { id: subjectId, title: subjectTitle, endsAt: dueAt, progressValue, target } = challenge;
  if (!isParticipating || progressValue >= target) {
    return [subjectId, null];
  }
  return [subjectId, { subjectType: 'challenge', subjectId, subjectTitle, placeName: null, dueAt }];
}

/**
 * Returns the server's reminders, corrected for what is still in the outbox. Returns undefined
 * before they have ever loaded.
 */
export function useReminders(): Reminder[] | undefined {
  const fetchedReminders = useListRemindersQuery().data?.items;
  const rsvps = useOutboxItems(rsvpKind);
  const participations = useOutboxItems(participationKind);
  const responses = useOutboxItems(responseKind);

  return useMemo(() => {
    if (!fetchedReminders) {
      return undefined;
    }

    const remindersBySubjectId = new Map([
      ...fetchedReminders.map((reminder): ReminderEntry => [reminder.subjectId, reminder]),
      ...rsvps.map(item => toRsvpEntry(item.payload)),
      ...participations.map(item => toParticipationEntry(item.payload)),
      ...responses.map((item): ReminderEntry => [item.payload.questionnaireId, null]),
    ]);
    return [...remindersBySubjectId.values()].filter(reminder => reminder !== null);
  }, [fetchedReminders, rsvps, participations, responses]);
}
