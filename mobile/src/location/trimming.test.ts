import { measureDistanceM } from '@nabura/domain/geometry';
import fc from 'fast-check';

import {
  measureClearanceM,
  tripWithZonesArbitrary,
} from '../../../test/factories/traceArbitraries';
import { buildSegment, movePosition } from '../../../test/factories/traces';
import { createZoneOffset, getTrimmingCircle } from './privacyZones';
import { trimSegments } from './trimming';

const HOME = { lat: 52.09, lng: 5.12 };
/** Its trimming circle reaches from 250 m south of HOME to 350 m north of it. */
const ZONE = { center: HOME, radiusM: 200, offset: { bearingDegrees: 0, distanceM: 50 } };

test('splits a line at the offset circle and adds no point', () => {
  const points = buildSegment({ start: movePosition(HOME, -400), distanceM: 800 });

  const { shared } = trimSegments([points], [ZONE]);

  expect(shared).toEqual([points.slice(0, 8), points.slice(38)]);
});

test('splits a line that crosses a zone between two points', () => {
  const points = [-500, -400, 400, 500].map(northM => movePosition(HOME, northM));

  expect(trimSegments([points], [ZONE]).shared).toEqual([points.slice(0, 2), points.slice(2)]);
});

test('drops a single point outside a zone', () => {
  const points = [300, 360, 300].map(northM => movePosition(HOME, northM));

  expect(trimSegments([points], [ZONE]).shared).toEqual([]);
});

test('does not join the segments of a trace', () => {
  const segments = [1000, 2000].map(northM => buildSegment({ start: movePosition(HOME, northM) }));

  expect(trimSegments(segments, [ZONE])).toEqual({ shared: segments, hidden: [] });
});

test('no shared point or line lies inside a zone or its trimming circle', () => {
  fc.assert(
    fc.property(tripWithZonesArbitrary, ({ points, zones }) => {
      const { shared } = trimSegments([points], zones);

      for (const { center, radiusM } of [...zones, ...zones.map(getTrimmingCircle)]) {
        expect(measureClearanceM(shared, center)).toBeGreaterThan(radiusM);
      }
    }),
  );
});

test('hides only lines that touch a trimming circle', () => {
  const probeToleranceM = 1;

  fc.assert(
    fc.property(tripWithZonesArbitrary, ({ points, zones }) => {
      const edges = trimSegments([points], zones).hidden.flatMap(segment =>
        segment.slice(1).map((end, index) => [segment[index], end]),
      );

      for (const edge of edges) {
        const marginsM = zones
          .map(getTrimmingCircle)
          .map(({ center, radiusM }) => measureClearanceM([edge], center) - radiusM);
        expect(Math.min(...marginsM)).toBeLessThan(probeToleranceM);
      }
    }),
  );
});

test('trimming again changes nothing', () => {
  fc.assert(
    fc.property(tripWithZonesArbitrary, ({ points, zones }) => {
      const { shared } = trimSegments([points], zones);

      expect(trimSegments(shared, zones)).toEqual({ shared, hidden: [] });
    }),
  );
});

test('the trimming circle contains the zone', () => {
  fc.assert(
    fc.property(tripWithZonesArbitrary, ({ zones: [zone] }) => {
      const circle = getTrimmingCircle(zone);

      const reachM = measureDistanceM(circle.center, zone.center) + zone.radiusM;
      expect(reachM).toBeLessThan(circle.radiusM + 0.001);
    }),
  );
});

test('draws a quarter of the offsets within half of the maximum distance', () => {
  expect(createZoneOffset({ getFraction: () => 0.25 })).toEqual({
    bearingDegrees: 90,
    distanceM: 50,
  });
});
