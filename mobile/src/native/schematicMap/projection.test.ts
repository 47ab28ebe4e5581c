import { measureDistanceM } from '@nabura/domain/geometry';

import { createProjection } from './projection';

const SIZE = { width: 400, height: 600 };
const PADDING = { top: 20, right: 20, bottom: 20, left: 60 };

test('has the scale of Mapbox: 2.39 m per point at zoom 15 on the equator', () => {
  const center = { lat: 0, lng: 0 };

  const position = createProjection({ center, zoom: 15 }, SIZE).unprojectPoint({ x: 200, y: 299 });

  expect(position.lat).toBeGreaterThan(0);
  expect(measureDistanceM(center, position)).toBeCloseTo(2.39, 2);
});

test('fits wide bounds between the left and right padding', () => {
  const { projectPosition } = createProjection(
    { bounds: [5, 52, 6, 52.1], padding: PADDING },
    SIZE,
  );

  expect(projectPosition({ lat: 52, lng: 5 }).x).toBeCloseTo(60);
  expect(projectPosition({ lat: 52, lng: 6 }).x).toBeCloseTo(380);
});

test('limits the zoom for bounds without an area', () => {
  const { viewport } = createProjection({ bounds: [5, 52, 5, 52], padding: PADDING }, SIZE);

  expect(viewport.zoom).toBe(19);
});
