import fc from 'fast-check';

import { closeRing } from './edges';
import { measureDistanceM } from './geometry';
import { createZone, isInsideZone, measureZoneDistanceM, zoneSchema } from './zones';

/** Corners are written as `x,y` in hundredths of a degree from 5° E, 52° N. */
function parseRing(text) {
  const corners = text.split(' ').map(corner => corner.split(',').map(Number));
  return closeRing(corners.map(([x, y]) => [5 + x / 100, 52 + y / 100]));
}

/** Returns a ring whose corners lie at equal angles around one center, which cannot cross itself. */
function buildRadialRing(radii) {
  return closeRing(
    radii.map((radius, index) => {
      const angle = (2 * Math.PI * index) / radii.length;
      return [5 + (radius * Math.cos(angle)) / 1000, 52 + (radius * Math.sin(angle)) / 1000];
    }),
  );
}

function getBrokenRule(polygons) {
  return zoneSchema.safeParse(createZone(polygons)).error?.issues[0].params.rule ?? null;
}

const SQUARE = parseRing('0,0 4,0 4,4 0,4');
const HOLE = parseRing('1,1 3,1 3,3 1,3');

describe('zoneSchema', () => {
  test.each([
    ['a clockwise ring', [[[...SQUARE].reverse()]]],
    ['a hole', [[SQUARE, HOLE]]],
    ['a hole that touches the outer ring', [[SQUARE, parseRing('0,0 2,1 1,2')]]],
    ['parts that share an edge', [[SQUARE], [parseRing('4,0 8,0 8,4 4,4')]]],
    ['a repeated vertex', [[parseRing('0,0 4,0 4,0 4,4')]]],
    ['20,000 vertices', [[buildRadialRing(Array(19_999).fill(50))]]],
  ])('accepts %s', (_title, polygons) => {
    expect(getBrokenRule(polygons)).toBeNull();
  });

  test.each([
    [
      'a hole that crosses the outer ring',
      'selfIntersection',
      [[SQUARE, parseRing('1,1 6,1 1,3')]],
    ],
    ['overlapping parts', 'selfIntersection', [[SQUARE], [parseRing('2,2 6,2 6,6 2,6')]]],
    ['corners on one line', 'tooSmall', [[parseRing('0,0 1,0 2,0')]]],
    ['an outline across the antimeridian', 'tooLarge', [[parseRing('17400,0 -18400,0 -18400,1')]]],
    ['an open ring', 'ringNotClosed', [[SQUARE.slice(0, -1)]]],
    ['20,001 vertices', 'tooManyVertices', [[buildRadialRing(Array(20_000).fill(50))]]],
    ['9,999 long spikes', 'tooComplex', [[buildRadialRing(Array(9_999).fill([1, 50]).flat())]]],
  ])('refuses %s as %s', (_title, expectedRule, polygons) => {
    expect(getBrokenRule(polygons)).toBe(expectedRule);
  });

  test('accepts every ring that circles its center once', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 3 }), radii => {
        expect(getBrokenRule([[buildRadialRing(radii)]])).toBeNull();
      }),
    );
  });

  test('refuses a convex ring with any two neighbouring corners swapped', () => {
    fc.assert(
      fc.property(fc.integer({ min: 4, max: 300 }), fc.nat(), (cornerCount, offset) => {
        const corners = buildRadialRing(Array(cornerCount).fill(10)).slice(0, -1);
        const index = offset % (cornerCount - 1);
        corners.splice(index, 2, corners[index + 1], corners[index]);

        expect(getBrokenRule([[closeRing(corners)]])).toBe('selfIntersection');
      }),
    );
  });
});

test('a position in a hole is outside the zone', () => {
  expect(isInsideZone({ lat: 52.02, lng: 5.02 }, createZone([[SQUARE, HOLE]]))).toBe(false);
});

describe('measureZoneDistanceM', () => {
  const zone = createZone([[SQUARE]]);

  test('returns 0 inside the zone', () => {
    expect(measureZoneDistanceM({ lat: 52.02, lng: 5.02 }, zone)).toBe(0);
  });

  test.each([
    ['the middle of an edge', { lat: 52.02, lng: 5.06 }, { lat: 52.02, lng: 5.04 }],
    ['a corner', { lat: 51.99, lng: 4.98 }, { lat: 52, lng: 5 }],
  ])('measures to %s', (_title, position, nearestPosition) => {
    const expectedDistanceM = measureDistanceM(position, nearestPosition);

    expect(measureZoneDistanceM(position, zone)).toBeCloseTo(expectedDistanceM, 0);
  });
});
