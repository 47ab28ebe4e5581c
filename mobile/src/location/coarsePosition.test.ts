import { boundingBoxSchema } from '@nabura/domain/geometry';
import fc from 'fast-check';

import { roundPosition, widenBoundingBox } from './coarsePosition';

const TOLERANCE_DEGREES = 1e-9;

test('rounds a position to two decimals', () => {
  expect(roundPosition({ lat: 52.09074, lng: -1.55621 })).toEqual({ lat: 52.09, lng: -1.56 });
});

test('gives two homes in one grid cell the same bounding box', () => {
  const firstBox = widenBoundingBox([5.114, 52.084, 5.118, 52.088]);
  const secondBox = widenBoundingBox([5.122, 52.092, 5.126, 52.096]);

  expect(firstBox).toEqual(secondBox);
});

test('a widened bounding box contains the original', () => {
  const cornerArbitrary = fc.double({ min: -60, max: 60, noNaN: true });
  const spanArbitrary = fc.double({ min: 0, max: 20, noNaN: true });

  fc.assert(
    fc.property(cornerArbitrary, cornerArbitrary, spanArbitrary, (lng, lat, span) => {
      const [west, south, east, north] = widenBoundingBox([lng, lat, lng + span, lat + span]);
      const margins = [lng - west, lat - south, east - lng - span, north - lat - span];

      expect(Math.min(...margins)).toBeGreaterThan(-TOLERANCE_DEGREES);
    }),
  );
});

test('clamps a bounding box that is larger than the world', () => {
  expect(boundingBoxSchema.parse(widenBoundingBox([-250, -89, 250, 89]))).toEqual([
    -180, -90, 180, 90,
  ]);
});
