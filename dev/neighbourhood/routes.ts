import { measureDistanceM, toCoordinates } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';
import { along } from '@turf/along';
import { lineString } from '@turf/helpers';
import { length } from '@turf/length';
import createGraph from 'ngraph.graph';
import type { Graph } from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { createRange, getGridPosition } from './grid';
import { listStreets } from './streets';

export const SPEED_M_PER_S_BY_MODE = { walk: 1.4, cycle: 4.5 };
export type TravelMode = keyof typeof SPEED_M_PER_S_BY_MODE;

function createStreetGraph(): Graph<Position> {
  const graph = createGraph<Position>();

  for (const { points } of listStreets()) {
    points.forEach((point, index) => {
      graph.addNode(String(point), getGridPosition(...point));
      if (index > 0) {
        graph.addLink(String(points[index - 1]), String(point));
      }
    });
  }
  return graph;
}

/** A node's id is `column,row` and its data is its position. */
export const streetGraph = createStreetGraph();

function findNearestNodeId(position: Position): string {
  let nearest = { id: '', distanceM: Infinity };
  streetGraph.forEachNode(node => {
    const distanceM = measureDistanceM(position, node.data);
    if (distanceM < nearest.distanceM) {
      nearest = { id: String(node.id), distanceM };
    }
  });
  return nearest.id;
}

/** Returns the shortest route along the streets between the nodes nearest to `from` and `to`. */
export function findRoute(from: Position, to: Position): Position[] {
  const measureNodeDistanceM = (first: { data: Position }, second: { data: Position }) =>
    measureDistanceM(first.data, second.data);
  const pathFinder = aStar(streetGraph, {
    distance: measureNodeDistanceM,
    heuristic: measureNodeDistanceM,
  });

  // The path finder lists the nodes from the destination back to the origin.
  const nodes = pathFinder.find(findNearestNodeId(from), findNearestNodeId(to));
  return nodes.map(node => node.data).reverse();
}

/** Returns a position every `spacingM` along `route`, from its first position to its last. */
export function sampleRoute(route: Position[], spacingM: number): Position[] {
  if (route.length < 2) {
    return route;
  }
  const line = lineString(route.map(toCoordinates));
  const stepCount = Math.ceil(length(line, { units: 'meters' }) / spacingM);

  return createRange(0, stepCount).map(index => {
    const { geometry } = along(line, index * spacingM, { units: 'meters' });
    const [lng, lat] = geometry.coordinates as [number, number];
    return { lat, lng };
  });
}
