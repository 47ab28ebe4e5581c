import { isInsideBoundingBox } from '@nabura/domain/geometry';
import type { BoundingBox } from '@nabura/domain/geometry';
import { measureSpanDegrees } from '@nabura/domain/map';
import type { PatternCollection, PatternQuery } from '@nabura/domain/patterns';
import type { TraceMode } from '@nabura/domain/traces';
import { skipToken } from '@reduxjs/toolkit/query';

import { widenBoundingBox } from '../../location/coarsePosition';
import { useGetPatternsQuery } from '../../store/patternsApi';

/** In a wider view a cell is about one pixel. */
const MAX_VIEW_SPAN_DEGREES = 0.2;

export const NO_CELLS: PatternCollection = { type: 'FeatureCollection', features: [] };

export interface Patterns {
  status: 'loading' | 'tooWide' | 'error' | 'empty' | 'ready';
  cells: PatternCollection;
  query: PatternQuery | null;
  error: unknown;
  refetch: () => unknown;
}

/** Loads the cells for a map that shows `bounds`, which is null before the map's first layout. */
export function usePatterns(bounds: BoundingBox | null, mode?: TraceMode): Patterns {
  const isTooWide = bounds !== null && measureSpanDegrees(bounds) > MAX_VIEW_SPAN_DEGREES;
  const query = bounds && !isTooWide ? { bbox: widenBoundingBox(bounds), mode } : null;
  const { currentData, data, error, isError, isFetching, refetch } = useGetPatternsQuery(
    query ?? skipToken,
  );

  function getStatus(): Patterns['status'] {
    if (isTooWide) {
      return 'tooWide';
    }
    if (!bounds || !currentData) {
      return isError ? 'error' : 'loading';
    }

    const hasVisibleCell = currentData.features.some(({ geometry }) => {
      const [lng, lat] = geometry.coordinates;
      return isInsideBoundingBox({ lat, lng }, bounds);
    });
    return hasVisibleCell ? 'ready' : 'empty';
  }

  // The previous cells stay while the next ones load, so that panning does not flicker.
  const cells = (isFetching ? data : currentData) ?? NO_CELLS;
  return { status: getStatus(), cells, query, error, refetch };
}
