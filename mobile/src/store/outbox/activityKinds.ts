import { applyParticipation } from '@nabura/domain/challenges';
import type { ChallengeInput } from '@nabura/domain/challenges';
import { attendanceSchema } from '@nabura/domain/events';
import type { EventInput } from '@nabura/domain/events';
import type { ReadMarker } from '@nabura/domain/notifications';

import { challengesApi } from '../challengesApi';
import { updateCachedAttendance } from '../eventCache';
import { eventsApi } from '../eventsApi';
import { notificationsApi } from '../notificationsApi';
import {
  getParticipationChange,
  getRsvpChange,
  updateCachedReminders,
} from '../reminders/reminderChanges';
import type { UnsentParticipation, UnsentRsvp } from '../reminders/reminderChanges';
import type { OutboxKind } from './outboxKind';
import { buildCreationSender } from './creation';
import type { CreationKind } from './creation';

const { createEvent, updateEvent, setRsvp } = eventsApi.endpoints;
const { createChallenge, updateChallenge, setParticipation } = challengesApi.endpoints;
const { setReadMarker } = notificationsApi.endpoints;

export const eventKind: CreationKind<EventInput> = {
  name: 'event',
  category: 'event',
  getEditTarget: ({ id, payload }) => ({
    name: 'EventForm',
    params: { projectId: payload.input.projectId, eventId: id },
  }),
  sendPayload: buildCreationSender<EventInput>(createEvent, updateEvent),
};

export const challengeKind: CreationKind<ChallengeInput> = {
  name: 'challenge',
  category: 'challenge',
  getEditTarget: ({ id, payload }) => ({
    name: 'ChallengeForm',
    params: { projectId: payload.input.projectId, challengeId: id },
  }),
  getDeletionPath: ({ id }) => `/challenges/${id}`,
  sendPayload: buildCreationSender<ChallengeInput>(createChallenge, updateChallenge),
};

export function getRsvpItemId(eventId: string): string {
  return `rsvp:${eventId}`;
}

export const rsvpKind: OutboxKind<UnsentRsvp> = {
  name: 'rsvp',
  category: 'choice',
  async sendPayload(rsvp, { dispatch }) {
    const input = { eventId: rsvp.event.id, answer: rsvp.answer };
    const event = await dispatch(setRsvp.initiate(input, { track: false })).unwrap();

    dispatch(updateCachedAttendance(event.id, attendanceSchema.parse(event)));
    dispatch(updateCachedReminders(getRsvpChange({ ...rsvp, event })));
  },
};

export const participationKind: OutboxKind<UnsentParticipation> = {
  name: 'participation',
  category: 'choice',
  async sendPayload({ challenge, isParticipating }, { dispatch }) {
    const input = { challengeId: challenge.id, isParticipating };
    await dispatch(setParticipation.initiate(input, { track: false })).unwrap();

    dispatch(updateCachedReminders(getParticipationChange({ challenge, isParticipating })));
    dispatch(
      challengesApi.util.updateQueryData('getChallenge', challenge.id, cachedChallenge =>
        applyParticipation(cachedChallenge, isParticipating),
      ),
    );
  },
};

export const READ_MARKER_ITEM_ID = 'readMarker';

export const readMarkerKind: OutboxKind<ReadMarker> = {
  name: 'readMarker',
  category: 'choice',
  async sendPayload(marker, { dispatch }) {
    await dispatch(setReadMarker.initiate(marker, { track: false })).unwrap();
    dispatch(
      notificationsApi.util.updateQueryData('getUnreadCount', undefined, () => ({
        unreadCount: 0,
      })),
    );
  },
};

export const ACTIVITY_KINDS: OutboxKind[] = [
  eventKind,
  challengeKind,
  rsvpKind,
  participationKind,
  readMarkerKind,
];
