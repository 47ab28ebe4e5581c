import { DEGREE_LENGTH_M } from '@nabura/domain/edges';
import { measureDistanceM } from '@nabura/domain/geometry';
import fc from 'fast-check';

import { createSampler } from './sampling';

const START_TIME_MS = Date.parse('2027-01-10T09:00:00Z');

/** Each row is the seconds since the start, the metres north of it, and optionally the accuracy. */
function runSampler(rows) {
  const sampler = createSampler(START_TIME_MS);
  let points = [];

  for (const [seconds, northM, accuracyM = 10] of rows) {
    const timestampMs = START_TIME_MS + seconds * 1000;
    const result = sampler.addSample({
      lat: 52 + northM / DEGREE_LENGTH_M,
      lng: 5,
      accuracyM,
      timestampMs,
    });
    points = result.isRestart ? result.points : [...points, ...result.points];
  }

  const keptSeconds = points.map(point => (Date.parse(point.t) - START_TIME_MS) / 1000);
  return { points, keptSeconds };
}

// prettier-ignore
test.each([
  ['keeps a sample every 5 s when slow', [[0, 0], [4, 4], [5, 5], [9, 9], [10, 10]], [0, 5, 10]],
  ['keeps a sample every 10 m when fast', [[0, 0], [1, 6], [2, 12], [3, 18], [4, 24]], [0, 2, 4]],
  ['drops an accuracy worse than 50 m', [[0, 0, 50], [5, 5, 51], [10, 10]], [0, 10]],
  ['drops the negative accuracy of an invalid fix', [[0, 0, -1], [5, 5]], [5]],
  ['drops a sample that is not later', [[0, 0], [10, 15], [10, 30], [8, 45]], [0, 10]],
  ['drops a fix that was cached before the recording', [[-600, 0], [1, 0], [6, 5]], [1, 6]],
  ['keeps 148 km/h and drops 152 km/h', [[0, 0], [5, 120], [15, 531], [25, 953]], [0, 5, 15]],
  ['drops a jump and keeps the line after it', [[0, 0], [5, 5], [10, 9000], [15, 15]], [0, 5, 15]],
  ['drops a jump directly after a right first fix', [[0, 0], [5, 9000], [10, 10]], [0, 10]],
  ['drops a wrong first fix', [[0, 60_000], [10, 0], [15, 5], [20, 10]], [10, 15, 20]],
  ['drops a wrong first fix before a long wait', [[0, 2000], [90, 0], [95, 5]], [90, 95]],
  ['drops a repeated wrong first fix', [[0, 9000], [5, 9000], [10, 0], [15, 5], [20, 10]], [10, 15, 20]],
  ['keeps a line of 100 m against any number of jumps', [[0, 0], [60, 101], [65, 9000], [70, 9005], [75, 9010]], [0, 60]],
])('%s', (_title, rows, expectedSeconds) => {
  expect(runSampler(rows).keptSeconds).toEqual(expectedSeconds);
});

test('consecutive points are in order and never imply more than 150 km/h', () => {
  const northArbitrary = fc.oneof(fc.nat(150), fc.integer({ min: 5000, max: 5150 }));
  const rowsArbitrary = fc
    .array(fc.tuple(fc.nat(8), northArbitrary), { minLength: 5, maxLength: 40 })
    .map(rows => rows.map(([jitterSeconds, northM], index) => [index * 4 + jitterSeconds, northM]));

  fc.assert(
    fc.property(rowsArbitrary, rows => {
      const { points, keptSeconds } = runSampler(rows);

      points.slice(1).forEach((point, index) => {
        const stepSeconds = keptSeconds[index + 1] - keptSeconds[index];
        expect(stepSeconds).toBeGreaterThan(0);
        expect((measureDistanceM(points[index], point) / stepSeconds) * 3.6).toBeLessThan(150.5);
      });
    }),
  );
});
