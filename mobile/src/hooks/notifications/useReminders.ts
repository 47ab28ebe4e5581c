import type { Reminder } from '@nabura/domain/reminders';
import { useMemo } from 'react';

import { useListRemindersQuery } from '../../store/notificationsApi';
import { participationKind, rsvpKind } from '../../store/outbox/activityKinds';
import { responseKind } from '../../store/outbox/questionnaireKinds';
import {
  applyReminderChanges,
  getParticipationChange,
  getRsvpChange,
} from '../../store/reminders/reminderChanges';
import type { ReminderChange } from '../../store/reminders/reminderChanges';
import { useOutboxItems } from '../useOutbox';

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
    const changes = [
      ...rsvps.map(item => getRsvpChange(item.payload)),
      ...participations.map(item => getParticipationChange(item.payload)),
      ...responses.map((item): ReminderChange => [item.payload.questionnaireId, null]),
    ];
    return fetchedReminders && applyReminderChanges(fetchedReminders, changes);
  }, [fetchedReminders, rsvps, participations, responses]);
}
