import fc from 'fast-check';

import { measureSegmentsM, simplifyLines } from './traceGeometry';
import { countPoints } from './traces';

const buildLine = coordinates => coordinates.map(([lng, lat]) => ({ lat, lng }));

test('measures each segment and not the gap between them', () => {
  const segments = [
    buildLine([
      [5, 52],
      [5, 52.001],
      [5, 52.002],
    ]),
    buildLine([
      [5, 53],
      [5, 53.001],
    ]),
  ];

  expect(measureSegmentsM(segments)).toBe(334);
});

test('keeps the corners of a line and drops the points between them', () => {
  const line = buildLine([
    [5, 52],
    [5, 52.001],
    [5, 52.002],
    [5.002, 52.002],
  ]);

  expect(simplifyLines([line], 200)).toEqual([[line[0], line[2], line[3]]]);
});

test('never returns more than maxVertexCount vertices', () => {
  const degreesArbitrary = fc.double({ min: -80, max: 80, noNaN: true });
  const positionArbitrary = fc.record({ lat: degreesArbitrary, lng: degreesArbitrary });
  const linesArbitrary = fc.array(fc.array(positionArbitrary, { minLength: 2 }));

  fc.assert(
    fc.property(linesArbitrary, fc.integer({ min: 2, max: 20 }), (lines, maxVertexCount) => {
      expect(countPoints(simplifyLines(lines, maxVertexCount))).toBeLessThanOrEqual(maxVertexCount);
    }),
  );
});
