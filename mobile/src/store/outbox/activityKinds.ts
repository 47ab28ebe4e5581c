import { applyParticipation } from '@nabura/domain/challenges';
import type { ChallengeInput, ChallengeSummary } from '@nabura/domain/challenges';
import { attendanceSchema } from '@nabura/domain/events';
import type { EventInput, EventSummary, RsvpAnswer } from '@nabura/domain/events';
import type { ReadMarker } from '@nabura/domain/notifications';
import { shallowEqual } from 'react-redux';

import { challengesApi } from '../challengesApi';
import { updateCachedAttendance } from '../eventCache';
import { eventsApi } from '../eventsApi';
import { notificationsApi } from '../notificationsApi';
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

/** Holds the event rather than its id, so that its reminder can be scheduled offline. */
export interface UnsentRsvp {
  event: EventSummary;
  answer: RsvpAnswer;
}

export function getRsvpItemId(eventId: string): string {
  return `rsvp:${eventId}`;
}

export const rsvpKind: OutboxKind<UnsentRsvp> = {
  name: 'rsvp',
  category: 'choice',
  async sendPayload({ event: { id: eventId }, answer }, { dispatch }) {
    const event = await dispatch(setRsvp.initiate({ eventId, answer }, { track: false })).unwrap();
    dispatch(updateCachedAttendance(eventId, attendanceSchema.parse(event)));
  },
};

export interface UnsentParticipation {
  challenge: ChallengeSummary;
  isParticipating: boolean;
}

export const participationKind: OutboxKind<UnsentParticipation> = {
  name: 'participation',
  category: 'choice',
  async sendPayload({ challenge: { id: challengeId }, isParticipating }, { dispatch }) {
    const participation = { challengeId, isParticipating };
    await dispatch(setParticipation.initiate(participation, { track: false })).unwrap();
    dispatch(
      challengesApi.util.updateQueryData('getChallenge', challengeId, challenge =>
        applyParticipation(challenge, isParticipating),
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
