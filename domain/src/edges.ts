import type { Position } from './geometry';

/** The length of one degree of latitude on the mean Earth radius. */
export const DEGREE_LENGTH_M = 111_195;

export type Vertex = [lng: number, lat: number, ...rest: number[]];
export type Edge = [start: Vertex, end: Vertex];

/** Returns the length of one degree of longitude at latitude `lat`. */
export function getLongitudeDegreeLengthM(lat: number): number {
  return DEGREE_LENGTH_M * Math.cos((lat * Math.PI) / 180);
}

export function isRingClosed(ring: Vertex[]): boolean {
  return ring[0]?.[0] === ring.at(-1)?.[0] && ring[0]?.[1] === ring.at(-1)?.[1];
}

/** Returns `vertices` followed by the first of them. */
export function closeRing(vertices: Vertex[]): Vertex[] {
  return [...vertices, ...vertices.slice(0, 1)];
}

/** Edge `index` starts at vertex `index` of the closed `ring`. */
export function listEdges(ring: Vertex[]): Edge[] {
  return ring.slice(1).map((end, index) => [ring[index] ?? end, end]);
}

/** Returns the distance to the nearest point of the edge, on a plane centered on `position`. */
export function measureEdgeDistanceM(position: Position, [start, end]: Edge): number {
  const lngDegreeLengthM = getLongitudeDegreeLengthM(position.lat);
  const startX = (start[0] - position.lng) * lngDegreeLengthM;
  const startY = (start[1] - position.lat) * DEGREE_LENGTH_M;
  const deltaX = (end[0] - start[0]) * lngDegreeLengthM;
  const deltaY = (end[1] - start[1]) * DEGREE_LENGTH_M;

  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = squaredLength > 0 ? -(startX * deltaX + startY * deltaY) / squaredLength : 0;
  const fraction = Math.min(Math.max(projection, 0), 1);
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

/** Returns 1 when `vertex` is left of the edge's line, -1 when it is right of it, and else 0. */
function getOrientation(edge: Edge, vertex: Vertex): number {
  const [start, end] = edge;
  return Math.sign(
    (end[0] - start[0]) * (vertex[1] - start[1]) - (end[1] - start[1]) * (vertex[0] - start[0]),
  );
}

/** Edges that only touch, as neighbouring edges and the parts of a boundary do, do not cross. */
export function doEdgesCross(first: Edge, second: Edge): boolean {
  return (
    getOrientation(first, second[0]) * getOrientation(first, second[1]) < 0 &&
    getOrientation(second, first[0]) * getOrientation(second, first[1]) < 0
  );
}
