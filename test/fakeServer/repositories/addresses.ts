import { REVERSE_GEOCODING_RADIUS_M } from '@nabura/domain/addresses';
import { measureDistanceM } from '@nabura/domain/geometry';

import { insertUnique } from '../rows';

export function findNearestAddress(tables, position) {
  const [nearest] = tables.addresses
    .filter(row => measureDistanceM(row, position) <= REVERSE_GEOCODING_RADIUS_M)
    .sort((left, right) => measureDistanceM(left, position) - measureDistanceM(right, position));
  return nearest?.label ?? null;
}

export function createAddressRepository(tables) {
  return {
    findNearest: async position => findNearestAddress(tables, position),
    insertAll: async addresses =>
      addresses.filter(row => insertUnique(tables.addresses, row, ['lat', 'lng', 'label'])).length,
  };
}
