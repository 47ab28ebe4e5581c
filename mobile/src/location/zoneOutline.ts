import { closeRing, listEdges, measureEdgeDistanceM } from '@nabura/domain/edges';
import type { Edge, Vertex } from '@nabura/domain/edges';
import { toCoordinates } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';
import { createZone, listZonePolygons } from '@nabura/domain/zones';
import type { Zone } from '@nabura/domain/zones';

const MIN_CORNER_COUNT = 3;
const EDGE_INSET_FRACTION = 0.001;

/** A zone that is being edited: its polygons, with rings that do not repeat their first corner. */
export type Outline = Vertex[][][];

export interface CornerPath {
  polygonIndex: number;
  ringIndex: number;
  cornerIndex: number;
}

function hasEnoughCorners(ring: Vertex[] = []): boolean {
  return ring.length >= MIN_CORNER_COUNT;
}

export function convertToOutline(zone: Zone): Outline {
  return listZonePolygons(zone).map(rings => rings.map(ring => ring.slice(0, -1)));
}

/** Returns null while the outline has too few corners. */
export function convertToZone(outline: Outline): Zone | null {
  if (!hasEnoughCorners(outline[0]?.[0])) {
    return null;
  }
  return createZone(outline.map(rings => rings.map(closeRing)));
}

/** Returns each corner with the edge that starts at it. */
export function listCorners(outline: Outline) {
  return outline.flatMap((rings, polygonIndex) =>
    rings.flatMap((ring, ringIndex) =>
      listEdges(closeRing(ring)).map((edge, cornerIndex) => ({
        path: { polygonIndex, ringIndex, cornerIndex },
        position: { lng: edge[0][0], lat: edge[0][1] },
        edge,
      })),
    ),
  );
}

/** Replaces the corner at `path` by the corners that `getReplacements` returns for it. */
function replaceCorner(
  outline: Outline,
  path: CornerPath,
  getReplacements: (corner: Vertex) => Vertex[],
): Outline {
  const changedRing = outline[path.polygonIndex]?.[path.ringIndex] ?? [];
  const newRing = changedRing.flatMap((corner, index) =>
    index === path.cornerIndex ? getReplacements(corner) : [corner],
  );
  return outline.map(rings => rings.map(ring => (ring === changedRing ? newRing : ring)));
}

/** Adds a corner after the last one of an outline that has at most one ring. */
export function appendCorner(outline: Outline, position: Position): Outline {
  return [[[...outline.flat(2), toCoordinates(position)]]];
}

/** Without the inset, both edges of a corner are equally near to a position beyond that corner. */
function insetEdge([[startLng, startLat], [endLng, endLat]]: Edge): Edge {
  const lngInset = (endLng - startLng) * EDGE_INSET_FRACTION;
  const latInset = (endLat - startLat) * EDGE_INSET_FRACTION;
  return [
    [startLng + lngInset, startLat + latInset],
    [endLng - lngInset, endLat - latInset],
  ];
}

/** Splits the edge that is nearest to `position`. The outline must not be empty. */
export function insertCorner(outline: Outline, position: Position): Outline {
  const { path } = listCorners(outline)
    .map(corner => ({
      ...corner,
      distanceM: measureEdgeDistanceM(position, insetEdge(corner.edge)),
    }))
    .reduce((nearest, corner) => (corner.distanceM < nearest.distanceM ? corner : nearest));
  return replaceCorner(outline, path, corner => [corner, toCoordinates(position)]);
}

export function moveCorner(outline: Outline, path: CornerPath, position: Position): Outline {
  return replaceCorner(outline, path, () => [toCoordinates(position)]);
}

/** A hole or polygon with too few corners left is removed, unless it is the only polygon. */
export function deleteCorner(outline: Outline, path: CornerPath): Outline {
  const polygons = replaceCorner(outline, path, () => []);
  const completePolygons = polygons
    .filter(([outerRing]) => hasEnoughCorners(outerRing))
    .map(rings => rings.filter(hasEnoughCorners));
  return completePolygons.length > 0 ? completePolygons : polygons.map(rings => rings.slice(0, 1));
}
