import simplify from 'simplify-js';

import { DEGREE_LENGTH_M } from './edges';
import { measureDistanceM, toCoordinates } from './geometry';
import type { Position } from './geometry';
import { countPoints } from './traces';
import type { Trace, TraceInput } from './traces';

const MIN_TOLERANCE_M = 2;
const OUTLINE_MAX_VERTEX_COUNT = 200;
/** Douglas-Peucker takes quadratic time on a zigzag, so longer input is thinned first. */
const MAX_SIMPLIFIER_INPUT_COUNT = 2000;

function measureLineM(line: Position[]): number {
  return line.reduce(
    (lengthM, position, index) => lengthM + measureDistanceM(line[index - 1] ?? position, position),
    0,
  );
}

/** Excludes the gaps between the segments. */
export function measureSegmentsM(segments: Position[][]): number {
  return Math.round(segments.reduce((lengthM, segment) => lengthM + measureLineM(segment), 0));
}

function simplifyLine(line: Position[], toleranceM: number): Position[] {
  const points = line.map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(points, toleranceM / DEGREE_LENGTH_M).map(({ x, y }) => ({ lat: y, lng: x }));
}

/** Returns `lines` with at most `maxVertexCount` vertices. The shortest lines may be omitted. */
export function simplifyLines(lines: Position[][], maxVertexCount: number): Position[][] {
  const stride = Math.ceil(countPoints(lines) / MAX_SIMPLIFIER_INPUT_COUNT);
  let result = [...lines]
    .sort((first, second) => second.length - first.length)
    .slice(0, maxVertexCount / 2)
    .map(line => line.filter((_, index) => index % stride === 0 || index === line.length - 1));

  for (let toleranceM = MIN_TOLERANCE_M; ; toleranceM *= 2) {
    result = result.map(line => simplifyLine(line, toleranceM));
    if (countPoints(result) <= maxVertexCount) {
      return result;
    }
  }
}

/** Derives the distance, times and outline from the segments alone. */
export function deriveTrace({ id, mode, segments, tripAnswer }: TraceInput): Trace {
  const times = segments.flat().map(point => point.t);

  return {
    id,
    mode,
    startedAt: times.reduce((earliest, time) => (time < earliest ? time : earliest)),
    endedAt: times.reduce((latest, time) => (time > latest ? time : latest)),
    distanceM: measureSegmentsM(segments),
    tripAnswer,
    outline: simplifyLines(segments, OUTLINE_MAX_VERTEX_COUNT).map(line => line.map(toCoordinates)),
    segments,
  };
}
