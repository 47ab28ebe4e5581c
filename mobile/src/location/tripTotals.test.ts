import { meetsMinimums } from './tripTotals';

test.each([
  [100, 60, true],
  [99, 600, false],
  [1000, 59, false],
])('a trip of %d m and %d s meets the minimums: %s', (distanceM, seconds, expected) => {
  const [startedAt, endedAt] = [0, seconds * 1000].map(timeMs => new Date(timeMs).toISOString());

  expect(meetsMinimums({ distanceM, startedAt, endedAt })).toBe(expected);
});
