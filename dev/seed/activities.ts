import type { ChallengeMetric } from '@nabura/domain/challenges';
import type { RsvpAnswer } from '@nabura/domain/events';
import type { Position } from '@nabura/domain/geometry';

import { LANDMARKS } from '../neighbourhood/landmarks';
import type { ProjectKey } from './projects';

interface SeededActivity {
  project: ProjectKey;
  title: string;
  ageDays: number;
}

export interface SeededEvent extends SeededActivity {
  description: string;
  placeName: string;
  position: Position;
  /** Days from today, and the local start and end. */
  schedule: [dayOffset: number, startTime: string, endTime: string];
  attendeeCount: number;
  residentAnswer?: RsvpAnswer;
}

export interface SeededChallenge extends SeededActivity {
  metric: ChallengeMetric;
  target: number;
  /** The first and last day, in days from today. */
  dayOffsets: [number, number];
  participantCount: number;
  hasResidentJoined: boolean;
}

// prettier-ignore
export const EVENTS = {
  breakfast: {
    project: 'molenbuurt', title: 'Street breakfast', ageDays: 0.15,
    description: 'One long table on the square. Bring something to share and your own mug; we take care of coffee and tea. The first drawings of the new trees will be on display.',
    placeName: 'Molenplein', position: LANDMARKS.square, schedule: [7, '09:30', '12:00'], attendeeCount: 21,
  },
  planting: {
    project: 'molenbuurt', title: 'Planting day: 300 bulbs and six trees', ageDays: 9,
    description: 'Spades and gloves are provided. Children are very welcome, and there is soup afterwards.',
    placeName: 'Molenpark', position: LANDMARKS.park, schedule: [2, '13:00', '16:00'], attendeeCount: 12, residentAnswer: 'going',
  },
  schoolWalk: {
    project: 'schoolRoutes', title: 'Walk the school route with the traffic planner', ageDays: 5,
    description: 'We stop at every corner that you marked on the map.',
    placeName: 'School gate', position: LANDMARKS.school, schedule: [11, '08:00', '09:00'], attendeeCount: 6, residentAnswer: 'maybe',
  },
  millTour: {
    project: 'molenbuurt', title: 'Evening tour of the mill', ageDays: 12,
    description: 'The miller takes us all the way up to the cap.',
    placeName: 'The mill', position: LANDMARKS.mill, schedule: [4, '19:30', '21:00'], attendeeCount: 3, residentAnswer: 'going',
  },
  designEvening: {
    project: 'stationSquare', title: 'Design evening: three plans for the square', ageDays: 4,
    description: '',
    placeName: 'Station hall', position: LANDMARKS.station, schedule: [33, '19:00', '21:30'], attendeeCount: 0,
  },
  kickOff: {
    project: 'molenbuurt', title: 'Kick-off with the district council', ageDays: 36,
    description: 'Hear what the budget allows and how ideas will be chosen.',
    placeName: 'Sports club canteen', position: LANDMARKS.sportsGround, schedule: [-27, '19:30', '21:00'], attendeeCount: 17, residentAnswer: 'going',
  },
} satisfies Record<string, SeededEvent>;

// prettier-ignore
export const CHALLENGES = {
  places: {
    project: 'molenbuurt', title: 'Map 3 favourite places', ageDays: 0.6,
    metric: 'places', target: 3, dayOffsets: [-35, 12], participantCount: 16, hasResidentJoined: true,
  },
  distance: {
    project: 'schoolRoutes', title: 'Leave the car at home', ageDays: 14,
    metric: 'trace_km', target: 20, dayOffsets: [-14, 16], participantCount: 9, hasResidentJoined: false,
  },
  firstContributions: {
    project: 'molenbuurt', title: 'Put your street on the map', ageDays: 37,
    metric: 'contributions', target: 2, dayOffsets: [-37, -8], participantCount: 19, hasResidentJoined: true,
  },
} satisfies Record<string, SeededChallenge>;
