import { measureDistanceM } from '@nabura/domain/geometry';
import fc from 'fast-check';

import { findCellCenter, listCellCenters } from './patternGrid';

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map(value => value / 1e6),
  lng: fc.integer({ min: -180e6, max: 180e6 }).map(value => value / 1e6),
});

test('a position is at most half a cell diagonal from its cell centre', () => {
  fc.assert(
    fc.property(positionArbitrary, position => {
      const maxDistanceM = Math.abs(position.lat) < 89.9 ? 35.6 : 50;
      expect(measureDistanceM(position, findCellCenter(position))).toBeLessThan(maxDistanceM);
    }),
  );
});

test('a cell centre lies in its own cell', () => {
  fc.assert(
    fc.property(positionArbitrary.map(findCellCenter), center => {
      expect(findCellCenter(center)).toEqual(center);
    }),
  );
});

test('lists a cell once however many positions it holds', () => {
  const center = findCellCenter({ lat: 52.09, lng: 5.12 });
  const neighbour = { lat: center.lat + 0.0001, lng: center.lng - 0.0001 };

  expect(listCellCenters([center, neighbour, center])).toEqual([center]);
});
