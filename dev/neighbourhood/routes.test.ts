import { measureDistanceM } from '@nabura/domain/geometry';

import { CANAL_ROW, getGridPosition } from './grid';
import { LANDMARKS } from './landmarks';
import { findRoute, sampleRoute } from './routes';

test.each(Object.entries(LANDMARKS))('finds a route from home to %s', (_name, destination) => {
  const route = findRoute(LANDMARKS.home, destination);

  expect([route[0], route.at(-1)]).toEqual([LANDMARKS.home, destination]);
});

test('crosses the canal at the nearest bridge', () => {
  const route = findRoute(getGridPosition(1, CANAL_ROW), getGridPosition(1, CANAL_ROW + 1));

  expect(route).toContainEqual(getGridPosition(0, CANAL_ROW));
});

test('samples a route at the given spacing', () => {
  const positions = sampleRoute(findRoute(LANDMARKS.home, LANDMARKS.park), 10);
  const distancesM = positions
    .slice(1)
    .map((position, index) => measureDistanceM(positions[index], position));

  expect(Math.max(...distancesM)).toBeCloseTo(10, 1);
});

test('ends the samples at the destination', () => {
  const positions = sampleRoute(findRoute(LANDMARKS.home, LANDMARKS.park), 10);

  expect(positions.at(-1)).toEqual(LANDMARKS.park);
});
