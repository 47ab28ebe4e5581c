import type { Position } from '@nabura/domain/geometry';
import type { TraceMode, TripFeeling, TripPurpose } from '@nabura/domain/traces';

import { getGridPosition } from '../neighbourhood/grid';
import { LANDMARKS } from '../neighbourhood/landmarks';

export interface SeededRoute {
  stops: Position[];
  mode: TraceMode;
  purpose: TripPurpose;
  /** Each trip takes one of these at random. */
  feelings: TripFeeling[];
  note?: string;
}

const { harbour, home, lock, mill, park, school, sportsGround, square, station } = LANDMARKS;
const marketCrossing = getGridPosition(0, 0);
const parkCrossing = getGridPosition(0, 4);
const stationCrossing = getGridPosition(0, 8);

export const NEIGHBOUR_ROUTES: (SeededRoute & { personCount: number })[] = [
  {
    stops: [harbour, marketCrossing, stationCrossing, station],
    mode: 'cycle',
    purpose: 'commute',
    feelings: [1, 2, 2],
    personCount: 9,
  },
  {
    stops: [getGridPosition(0, -3), marketCrossing, getGridPosition(0, 1), school],
    mode: 'walk',
    purpose: 'school',
    feelings: [2, 3],
    personCount: 8,
  },
  {
    stops: [getGridPosition(-8, -3), getGridPosition(4, -3), lock],
    mode: 'walk',
    purpose: 'leisure',
    feelings: [5],
    personCount: 7,
  },
  {
    stops: [getGridPosition(9, 0), square],
    mode: 'cycle',
    purpose: 'errand',
    feelings: [3, 4],
    personCount: 5,
  },
  {
    stops: [lock, getGridPosition(4, 0), square],
    mode: 'walk',
    purpose: 'errand',
    feelings: [3, 4],
    personCount: 5,
  },
  {
    stops: [marketCrossing, parkCrossing, park],
    mode: 'walk',
    purpose: 'leisure',
    feelings: [4, 5],
    personCount: 6,
  },
  {
    stops: [sportsGround, getGridPosition(-8, 4), getGridPosition(4, 4)],
    mode: 'cycle',
    purpose: 'leisure',
    feelings: [4, 5],
    personCount: 4,
  },
  {
    stops: [getGridPosition(-4, -8), getGridPosition(-4, 1), school],
    mode: 'cycle',
    purpose: 'school',
    feelings: [3, 4],
    personCount: 4,
  },
];

/** The resident's history. These trips start at home, so adding a zone there shortens them. */
export const RESIDENT_TRIPS: (SeededRoute & { daysAgo: number })[] = [
  {
    stops: [home, marketCrossing, stationCrossing, station],
    mode: 'cycle',
    purpose: 'commute',
    feelings: [4],
    note: 'The new cycle lane on the Marktstraat is finally open.',
    daysAgo: 1,
  },
  {
    stops: [home, mill, square, school],
    mode: 'walk',
    purpose: 'school',
    feelings: [3],
    daysAgo: 2,
  },
  { stops: [home, lock, park, home], mode: 'walk', purpose: 'leisure', feelings: [5], daysAgo: 4 },
  {
    stops: [home, harbour, lock, square],
    mode: 'cycle',
    purpose: 'errand',
    feelings: [2],
    daysAgo: 6,
  },
  {
    stops: [home, sportsGround, station, lock],
    mode: 'cycle',
    purpose: 'leisure',
    feelings: [5],
    daysAgo: 17,
  },
  { stops: [home, park], mode: 'walk', purpose: 'leisure', feelings: [4], daysAgo: 33 },
];
