import type { ContributionType } from '@nabura/domain/contributions';
import { getBoundingBoxCenter, isInsideBoundingBox } from '@nabura/domain/geometry';
import type { BoundingBox } from '@nabura/domain/geometry';
import type { MapContent } from '@nabura/domain/map';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { mapApi, useGetMapContentQuery } from '../../store/mapApi';
import { useAppSelector } from '../../store/store';
import type { RootState } from '../../store/store';

/** Returns the unfiltered cached result with the most pins among those around `boundingBox`. */
function selectCachedContent(state: RootState, boundingBox: BoundingBox): MapContent | undefined {
  const center = getBoundingBoxCenter(boundingBox);

  return mapApi.util
    .selectCachedArgsForQuery(state, 'getMapContent')
    .filter(({ bbox, type }) => !type && isInsideBoundingBox(center, bbox))
    .flatMap(query => mapApi.endpoints.getMapContent.select(query)(state).data ?? [])
    .sort((first, second) => second.pins.length - first.pins.length)[0];
}

/** Returns what the map shows. The previous or a cached result stays until a new one arrives. */
export function useMapContent(boundingBox: BoundingBox | null, type: ContributionType | undefined) {
  const query = useGetMapContentQuery(boundingBox ? { bbox: boundingBox, type } : skipToken);
  const needsCachedContent = !query.data || (query.isError && !query.currentData);

  const cachedContent = useAppSelector(state =>
    boundingBox && needsCachedContent ? selectCachedContent(state, boundingBox) : undefined,
  );
  const latestContent = cachedContent ?? query.data;

  const content = useMemo<MapContent>(
    () => ({
      pins: latestContent?.pins.filter(pin => !type || pin.type === type) ?? [],
      clusters: latestContent?.clusters ?? [],
      zones: latestContent?.zones ?? [],
    }),
    [latestContent, type],
  );
  return { content, isError: query.isError, refetch: query.refetch };
}
