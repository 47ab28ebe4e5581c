import type { MapContent, MapQuery } from '@nabura/domain/map';

import type { Dependencies } from '../dependencies';

export function getMapContent(
  { repositories }: Dependencies,
  userId: string,
  query: MapQuery,
): Promise<MapContent> {
  return repositories.map.findContent(userId, query);
}
