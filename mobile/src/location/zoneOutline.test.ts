import { isInsideZone, zoneSchema } from '@nabura/domain/zones';
import fc from 'fast-check';

import {
  appendCorner,
  convertToOutline,
  convertToZone,
  deleteCorner,
  insertCorner,
  moveCorner,
} from './zoneOutline';

/** Corners are written as `lng,lat`. */
function parseRing(text) {
  return text.split(' ').map(corner => corner.split(',').map(Number));
}

const SQUARE = parseRing('0,0 4,0 4,4 0,4');
const HOLE = parseRing('1,1 2,1 1,2');
const ISLAND = parseRing('5,0 6,0 6,1');
const FIRST_CORNER = { polygonIndex: 0, ringIndex: 0, cornerIndex: 0 };

test('converts parts and holes to a zone and back', () => {
  const outline = [[SQUARE, HOLE], [ISLAND]];

  expect(convertToOutline(convertToZone(outline))).toEqual(outline);
});

test('two corners are not a zone', () => {
  const outline = appendCorner(appendCorner([], { lat: 0, lng: 0 }), { lat: 1, lng: 1 });

  expect(convertToZone(outline)).toBeNull();
});

test('insertCorner splits the nearest edge', () => {
  expect(insertCorner([[SQUARE]], { lng: 5, lat: 2 })).toEqual([
    [parseRing('0,0 4,0 5,2 4,4 0,4')],
  ]);
});

test('insertCorner extends a sharp triangle without a crossing', () => {
  const outline = [[parseRing('0,0 0.1,0.01 0,0.02')]];
  const coordinates = fc.integer({ min: -300, max: 300 }).map(value => (value + 0.3) / 1000);

  fc.assert(
    fc.property(fc.record({ lat: coordinates, lng: coordinates }), position => {
      fc.pre(!isInsideZone(position, convertToZone(outline)));

      const zone = convertToZone(insertCorner(outline, position));

      expect(zoneSchema.safeParse(zone).success).toBe(true);
    }),
  );
});

test('moveCorner changes only the given corner', () => {
  const outline = moveCorner(
    [[SQUARE, HOLE]],
    { ...FIRST_CORNER, ringIndex: 1 },
    { lng: 3, lat: 3 },
  );

  expect(outline).toEqual([[SQUARE, parseRing('3,3 2,1 1,2')]]);
});

test.each([
  ['a hole', [[SQUARE, HOLE]], { ringIndex: 1 }],
  ['a part', [[SQUARE], [ISLAND]], { polygonIndex: 1 }],
])('deleteCorner removes %s that has two corners left', (_title, outline, path) => {
  expect(deleteCorner(outline, { ...FIRST_CORNER, ...path })).toEqual([[SQUARE]]);
});

test('deleteCorner keeps the last two corners of the only part', () => {
  expect(deleteCorner([[ISLAND]], FIRST_CORNER)).toEqual([[ISLAND.slice(1)]]);
});
