import { createSeededRandom } from '../random';
import { CANAL_ROW, createRange, getGridPosition, MAX_COLUMN, MAX_ROW } from './grid';
import type { GridPoint } from './grid';
import { ROW_STREET_NAMES } from './streets';

/** In grid units. */
export interface GridRectangle {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const PARKS: (GridRectangle & { name: string })[] = [
  { name: 'Molenplein', west: 0, south: 0, east: 1, north: 1 },
  { name: 'Molenpark', west: 1, south: -3, east: 3, north: -2 },
  { name: 'Lindenpark', west: 1, south: 4, east: 4, north: 6 },
  { name: 'Speeltuin De Wiek', west: -3, south: 2, east: -2, north: 3 },
  { name: 'Sportpark West', west: -11, south: 4, east: -8, north: 7 },
  { name: 'Havenplantsoen', west: -2, south: -8, east: 0, north: -7 },
  { name: 'Blekersveld', west: -7, south: -2, east: -5, north: -1 },
  { name: 'Rietpark', west: 5, south: -12, east: 8, north: -9 },
  { name: 'Brouwershof', west: 8, south: 1, east: 9, north: 2 },
  { name: 'De Boomgaard', west: -4, south: 12, east: -1, north: 14 },
  { name: 'Seinplantsoen', west: 4, south: 8, east: 5, north: 9 },
  { name: 'Klaverweide', west: -8, south: -14, east: -5, north: -12 },
];

export interface Building extends GridRectangle {
  streetName: string;
  houseNumber: number;
}

/** The distances from the street's centre line, in rows. Odd numbers are on the north side. */
const STREET_SIDES = [
  { southOffset: 0.14, northOffset: 0.42, firstHouseNumber: 1 },
  { southOffset: -0.42, northOffset: -0.14, firstHouseNumber: 2 },
];
const CORNER_MARGIN = 0.1;
const BUILDING_GAP = 0.02;

function isBuildable([column, row]: GridPoint): boolean {
  const isInPark = PARKS.some(
    park => column >= park.west && column < park.east && row >= park.south && row < park.north,
  );
  return !isInPark && Math.floor(row) !== CANAL_ROW && Math.abs(row) < MAX_ROW;
}

export function listBuildings(): Building[] {
  const random = createSeededRandom(2);

  function divideBlock(column: number) {
    const buildingCount = random.getInteger(3, 5);
    const width = (1 - 2 * CORNER_MARGIN) / buildingCount;
    return createRange(0, buildingCount - 1).map(index => {
      const west = column + CORNER_MARGIN + index * width;
      return { west: west + BUILDING_GAP / 2, east: west + width - BUILDING_GAP / 2 };
    });
  }

  return ROW_STREET_NAMES.flatMap((streetName, streetIndex) =>
    STREET_SIDES.flatMap(side => {
      const row = streetIndex - MAX_ROW;
      return createRange(-MAX_COLUMN, MAX_COLUMN - 1)
        .filter(column => isBuildable([column, row + side.southOffset]))
        .flatMap(divideBlock)
        .map((plot, index) => ({
          ...plot,
          south: row + side.southOffset + random.getNumber(0, 0.04),
          north: row + side.northOffset - random.getNumber(0, 0.04),
          streetName,
          houseNumber: side.firstHouseNumber + 2 * index,
        }));
    }),
  );
}

export function listAddresses() {
  return listBuildings().map(({ streetName, houseNumber, west, south, east, north }) => ({
    streetName,
    houseNumber,
    ...getGridPosition((west + east) / 2, (south + north) / 2),
  }));
}
