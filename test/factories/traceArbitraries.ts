import { measureDistanceM } from '@nabura/domain/geometry';
import fc from 'fast-check';

import { createZoneOffset } from '../../mobile/src/location/privacyZones';
import { movePosition } from './traces';

const START_TIME_MS = Date.parse('2027-01-10T09:00:00Z');
const EDGE_PROBE_COUNT = 50;

const fractionArbitrary = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

function createStepArbitrary(maxM) {
  return fc.tuple(fc.integer({ min: -maxM, max: maxM }), fc.integer({ min: -maxM, max: maxM }));
}

const zoneShapeArbitrary = fc.record({
  step: createStepArbitrary(800),
  radiusM: fc.oneof(fc.integer({ min: 100, max: 300 }), fc.integer({ min: 100, max: 1000 })),
  fractions: fc.tuple(fractionArbitrary, fractionArbitrary),
});

function buildZone(origin, { step: [northM, eastM], radiusM, fractions }, index) {
  const remainingFractions = [...fractions];
  return {
    id: `zone-${index}`,
    label: `Zone label ${index}`,
    // The half metre keeps the centre's coordinates different from those of every point.
    center: movePosition(origin, northM + 0.5, eastM + 0.5),
    radiusM,
    offset: createZoneOffset({ getFraction: () => remainingFractions.shift() }),
  };
}

function buildPoints(origin, steps) {
  let position = origin;
  return steps.map(([northM, eastM], index) => {
    position = movePosition(position, northM, eastM);
    return { ...position, t: new Date(START_TIME_MS + index * 60_000).toISOString() };
  });
}

/** A random walk among one to three zones. A step can be long enough to pass through a zone. */
export const tripWithZonesArbitrary = fc
  .record({
    origin: fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lng: fc.integer({ min: -179, max: 179 }),
    }),
    steps: fc.array(createStepArbitrary(500), { minLength: 10, maxLength: 30 }),
    zoneShapes: fc.array(zoneShapeArbitrary, { minLength: 1, maxLength: 3 }),
  })
  .map(({ origin, steps, zoneShapes }) => ({
    points: buildPoints(origin, steps),
    zones: zoneShapes.map((shape, index) => buildZone(origin, shape, index)),
  }));

/** Returns how near the lines come to `center`, by probing instead of the app's own geometry. */
export function measureClearanceM(segments, center) {
  const probes = segments.flatMap(segment =>
    segment.slice(1).flatMap((end, index) =>
      Array.from({ length: EDGE_PROBE_COUNT + 1 }, (_, step) => ({
        lat: end.lat + ((segment[index].lat - end.lat) * step) / EDGE_PROBE_COUNT,
        lng: end.lng + ((segment[index].lng - end.lng) * step) / EDGE_PROBE_COUNT,
      })),
    ),
  );
  return Math.min(...probes.map(probe => measureDistanceM(probe, center)));
}
