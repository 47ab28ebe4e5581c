import type { Position } from '@nabura/domain/geometry';
import { simplifyLines } from '@nabura/domain/traceGeometry';
import { countPoints } from '@nabura/domain/traces';

/** Simplifying to half of this leaves room for many chunks before it is needed again. */
export const MAX_LIVE_VERTEX_COUNT = 600;

/** What a map draws of a trip. */
export interface TripLine {
  shared: Position[][];
  hidden: Position[][];
}

export const EMPTY_LINE: TripLine = { shared: [], hidden: [] };

function isContinuation(line: Position[], nextLine: Position[]): boolean {
  return line.at(-1)?.lat === nextLine[0]?.lat && line.at(-1)?.lng === nextLine[0]?.lng;
}

function appendLine(lines: Position[][], addedLine: Position[]): Position[][] {
  const continuedLine = lines.find(line => isContinuation(line, addedLine));
  if (!continuedLine) {
    return [...lines, addedLine];
  }
  return lines.map(line => (line === continuedLine ? line.concat(addedLine.slice(1)) : line));
}

function appendLines(lines: Position[][], addedLines: Position[][]): Position[][] {
  const result = simplifyLines(addedLines, MAX_LIVE_VERTEX_COUNT).reduce(appendLine, lines);
  return countPoints(result) > MAX_LIVE_VERTEX_COUNT
    ? simplifyLines(result, MAX_LIVE_VERTEX_COUNT / 2)
    : result;
}

/** Returns `line` followed by `addition`, at a size that does not grow with the trip. */
export function extendLine(line: TripLine, addition: TripLine): TripLine {
  return {
    shared: appendLines(line.shared, addition.shared),
    hidden: appendLines(line.hidden, addition.hidden),
  };
}
