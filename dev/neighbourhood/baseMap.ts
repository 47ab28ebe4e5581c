import { featureCollection, lineString, point, polygon } from '@turf/helpers';
import type { Feature, FeatureCollection } from 'geojson';

import { listBuildings, PARKS } from './blocks';
import type { GridRectangle } from './blocks';
import { CANAL_ROW, createGridRing, createRange, MAX_COLUMN, toGridCoordinates } from './grid';
import type { GridPoint } from './grid';
import { listStreets } from './streets';

const PARK_MARGIN = 0.07;
const CANAL_BANK_WIDTH = 0.2;
const CURVE_SEGMENT_COUNT_PER_COLUMN = 4;

/** Returns points along `row`, close enough together to follow the bend of the grid. */
function listRowPoints(west: number, east: number, row: number): GridPoint[] {
  const segmentCount = Math.max(1, Math.round((east - west) * CURVE_SEGMENT_COUNT_PER_COLUMN));
  return createRange(0, segmentCount).map(index => [
    west + ((east - west) * index) / segmentCount,
    row,
  ]);
}

function createArea(kind: string, { west, south, east, north }: GridRectangle, margin = 0) {
  const southEdge = listRowPoints(west + margin, east - margin, south + margin);
  const northEdge = listRowPoints(west + margin, east - margin, north - margin);
  return polygon([createGridRing([...southEdge, ...northEdge.reverse()])], { kind });
}

function listCanalFeatures(): Feature[] {
  const east = MAX_COLUMN * 2;
  const centerLine = listRowPoints(-east, east, CANAL_ROW + 0.5).map(toGridCoordinates);
  const bounds = { west: -east, south: CANAL_ROW, east, north: CANAL_ROW + 1 };
  return [
    createArea('water', bounds, CANAL_BANK_WIDTH),
    lineString(centerLine, { kind: 'waterLabel', name: 'Molenvaart' }),
  ];
}

function listParkFeatures(): Feature[] {
  return PARKS.flatMap(park => {
    const center = toGridCoordinates([(park.west + park.east) / 2, (park.south + park.north) / 2]);
    return [
      createArea('park', park, PARK_MARGIN),
      point(center, { kind: 'parkLabel', name: park.name }),
    ];
  });
}

/** Returns the features of the preview's base map. The property `kind` selects the layer. */
export function createBaseMap(): FeatureCollection {
  return featureCollection([
    ...listCanalFeatures(),
    ...listParkFeatures(),
    ...listBuildings().map(building => createArea('building', building)),
    ...listStreets().map(({ points, ...properties }) =>
      lineString(points.map(toGridCoordinates), { kind: 'street', ...properties }),
    ),
  ]);
}
