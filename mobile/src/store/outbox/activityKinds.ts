import { applyParticipation } from '@nabura/domain/challenges';
import type { ChallengeInput } from '@nabura/domain/challenges';
import { attendanceSchema } from '@nabura/domain/events';
import type { EventInput } from '@nabura/domain/events';
import type { ReadMarker } from '@nabura/domain/notifications';
import { shallowEqual } from 'react-redux';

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

const { createEvent, updateEvent, setRsvp } = eventsApi.endpoints;
const { createChallenge, updateChallenge, setParticipation } = challengesApi.endpoints;
const { setReadMarker } = notificationsApi.endpoints;

/** Holds when an earlier attempt arrived unconfirmed and the user has edited the item since. */
function isOutdated(storedResource: object, input: object): boolean {
  return !shallowEqual(storedResource, { ...storedResource, ...input });
}

export const eventKind: OutboxKind<EventInput> = {
  name: 'event',
  category: 'event',
  getEditTarget: ({ payload }) => ({
    name: 'EventForm',
    params: { projectId: payload.projectId, eventId: payload.id },
  }),
  async sendPayload(input, { dispatch }) {
    const event = await dispatch(createEvent.initiate(input, { track: false })).unwrap();
    if (isOutdated(event, input)) {
      await dispatch(updateEvent.initiate(input, { track: false })).unwrap();
    }
  },
};

export const challengeKind: OutboxKind<ChallengeInput> = {
  name: 'challenge',
  category: 'challenge',
  getEditTarget: ({ payload }) => ({
    name: 'ChallengeForm',
    params: { projectId: payload.projectId, challengeId: payload.id },
  }),
  getDeletionPath: ({ id }) => `/challenges/${id}`,
  async sendPayload(input, { dispatch }) {
    const challenge = await dispatch(createChallenge.initiate(input, { track: false })).unwrap();
    if (isOutdated(challenge, input)) {
      await dispatch(updateChallenge.initiate(input, { track: false })).unwrap();
    }
  },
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
