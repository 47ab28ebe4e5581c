import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import type { MultiPolygon } from 'geojson';
import RBush from 'rbush';

import { DEGREE_LENGTH_M, doEdgesCross, getLongitudeDegreeLengthM, listEdges } from './edges';
import type { Edge, Vertex } from './edges';

export const ZONE_MAX_VERTEX_COUNT = 20_000;
export const ZONE_MAX_EXTENT_KM = 500;
export const ZONE_MIN_AREA_M2 = 100;

/** Bounds the work for an outline in which the bounding boxes of most edges overlap. */
const MAX_EDGE_PAIR_COUNT = 5_000_000;

export const ZONE_RULE_DESCRIPTIONS = {
  tooManyVertices: `must have at most ${ZONE_MAX_VERTEX_COUNT} vertices`,
  tooComplex: `must have at most ${MAX_EDGE_PAIR_COUNT} pairs of edges with overlapping bounding boxes`,
  tooLarge: `must span at most ${ZONE_MAX_EXTENT_KM} km`,
  tooSmall: `must cover at least ${ZONE_MIN_AREA_M2} m²`,
  selfIntersection: 'must not have edges that cross each other',
};

export interface ZoneViolation {
  rule: keyof typeof ZONE_RULE_DESCRIPTIONS;
  /** For `selfIntersection`, the first pair found. */
  crossingEdges?: [Edge, Edge];
}

function createEdgeBox(edge: Edge) {
  const [[startLng, startLat], [endLng, endLat]] = edge;
  return {
    edge,
    minX: Math.min(startLng, endLng),
    minY: Math.min(startLat, endLat),
    maxX: Math.max(startLng, endLng),
    maxY: Math.max(startLat, endLat),
  };
}

function findCrossingViolation(rings: Vertex[][]): ZoneViolation | null {
  const edgeBoxes = rings.flatMap(listEdges).map(createEdgeBox);
  const spatialIndex = new RBush<(typeof edgeBoxes)[number]>().load(edgeBoxes);
  let pairCount = 0;

  for (const edgeBox of edgeBoxes) {
    const candidates = spatialIndex.search(edgeBox);
    const crossingBox = candidates.find(candidate => doEdgesCross(edgeBox.edge, candidate.edge));
    if (crossingBox) {
      return { rule: 'selfIntersection', crossingEdges: [edgeBox.edge, crossingBox.edge] };
    }

    pairCount += candidates.length;
    if (pairCount > MAX_EDGE_PAIR_COUNT) {
      return { rule: 'tooComplex' };
    }
  }
  return null;
}

/** Returns the longer side of the bounding box. */
function measureExtentKm(geometry: MultiPolygon): number {
  const [west, south, east, north] = bbox(geometry);
  const widthM = (east - west) * getLongitudeDegreeLengthM((south + north) / 2);
  return Math.max(widthM, (north - south) * DEGREE_LENGTH_M) / 1000;
}

/** Returns the first rule that `polygons` break. Their rings must be closed. */
export function findZoneViolation(polygons: Vertex[][][]): ZoneViolation | null {
  const geometry: MultiPolygon = { type: 'MultiPolygon', coordinates: polygons };
  if (polygons.flat(2).length > ZONE_MAX_VERTEX_COUNT) {
    return { rule: 'tooManyVertices' };
  }
  if (measureExtentKm(geometry) > ZONE_MAX_EXTENT_KM) {
    return { rule: 'tooLarge' };
  }

  // The area of an outline that crosses itself has no meaning, so this check comes first.
  const crossingViolation = findCrossingViolation(polygons.flat());
  if (crossingViolation) {
    return crossingViolation;
  }
  return area(geometry) < ZONE_MIN_AREA_M2 ? { rule: 'tooSmall' } : null;
}
