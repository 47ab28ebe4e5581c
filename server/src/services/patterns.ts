import type { Page } from '@nabura/domain/pagination';
import type { PatternCollection, PatternQuery, PurposeCount } from '@nabura/domain/patterns';

import type { Dependencies } from '../dependencies';
import type { PatternCellRow } from '../repositories/patterns';
import { assertCanModerateProject } from './assertions';

function toPatternCollection(rows: PatternCellRow[]): PatternCollection {
  return {
    type: 'FeatureCollection',
    features: rows.map(({ lng, lat, personCount, averageFeeling }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { personCount, averageFeeling },
    })),
  };
}

export async function getPatterns(
  { repositories }: Dependencies,
  query: PatternQuery,
): Promise<PatternCollection> {
  return toPatternCollection(await repositories.patterns.listCells(query));
}

export async function listPurposeCounts(
  { repositories }: Dependencies,
  query: PatternQuery,
): Promise<Page<PurposeCount>> {
  return { items: await repositories.patterns.countPurposes(query), nextCursor: null };
}

export async function exportPatterns(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
): Promise<PatternCollection> {
  assertCanModerateProject(await repositories.projects.findAccess(projectId, userId));
  return toPatternCollection(await repositories.patterns.listZoneCells(projectId));
}
