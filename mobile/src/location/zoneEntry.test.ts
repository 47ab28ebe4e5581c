import { DAY_MS } from '@nabura/domain/time';
import fc from 'fast-check';

import { detectZoneEntry } from './zoneEntry';

function buildRing(min, max) {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

const ZONE = {
  type: 'MultiPolygon',
  coordinates: [[buildRing(0, 3), buildRing(1, 2)], [buildRing(5, 6)]],
};
const INSIDE = { lat: 0.5, lng: 0.5 };
const IN_HOLE = { lat: 1.5, lng: 1.5 };
const OUTSIDE = { lat: 4, lng: 4 };
const IN_SECOND_PART = { lat: 5.5, lng: 5.5 };
const NOON = '2027-01-11T12:00+01:00';

/** Returns the times at which the steps `[position, time]` raise an alert. */
function listAlertTimes(steps) {
  let presence;
  return steps.flatMap(([position, time = NOON]) => {
    const result = detectZoneEntry(presence, ZONE, position, new Date(time).getTime());
    presence = result.presence;
    return result.shouldAlert ? [time] : [];
  });
}

test.each([
  ['from outside into the zone', OUTSIDE, INSIDE, 1],
  ['from outside into its second part', OUTSIDE, IN_SECOND_PART, 1],
  ['from the hole into the zone', IN_HOLE, INSIDE, 1],
  ['from outside into the hole', OUTSIDE, IN_HOLE, 0],
  ['within the zone', INSIDE, INSIDE, 0],
  ['out of the zone', INSIDE, OUTSIDE, 0],
])('counts the alerts for a move %s', (_move, from, to, expectedCount) => {
  expect(listAlertTimes([[from], [to]])).toHaveLength(expectedCount);
});

test('starts a new day at local midnight, not at UTC midnight', () => {
  const times = ['2027-01-11T23:50+01:00', '2027-01-12T00:10+01:00', '2027-01-12T01:10+01:00'];

  const alertTimes = listAlertTimes(
    times.flatMap(time => [
      [OUTSIDE, time],
      [INSIDE, time],
    ]),
  );

  expect(alertTimes).toEqual(times.slice(0, 2));
});

test('alerts at most once on any local day, also when the clocks change', () => {
  const startMs = Date.parse('2027-10-30T00:00+02:00');
  const step = fc.tuple(
    fc.constantFrom(INSIDE, IN_HOLE, OUTSIDE, IN_SECOND_PART),
    fc.integer({ min: startMs, max: startMs + 3 * DAY_MS }),
  );

  fc.assert(
    fc.property(fc.array(step, { minLength: 20 }), steps => {
      const alertTimes = listAlertTimes([...steps].sort((first, second) => first[1] - second[1]));

      const days = alertTimes.map(timeMs => new Date(timeMs).toDateString());
      expect(new Set(days).size).toBe(days.length);
    }),
  );
});
