import type { ReverseGeocodingResult } from '@nabura/domain/addresses';
import type { Position } from '@nabura/domain/geometry';

import type { Dependencies } from '../dependencies';

export async function findNearestAddress(
  { repositories }: Dependencies,
  position: Position,
): Promise<ReverseGeocodingResult> {
  return { address: await repositories.addresses.findNearest(position) };
}
