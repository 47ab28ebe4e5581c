import type { Position } from '@nabura/domain/geometry';

import { createSeededRandom } from '../random';
import { CANAL_ROW, createRange, getGridPosition, MAX_COLUMN, MAX_ROW } from './grid';
import type { GridPoint } from './grid';

/** From south to north. Houses face these streets. */
// prettier-ignore
export const ROW_STREET_NAMES = [
  'Polderweg', 'Weidestraat', 'Klaverstraat', 'Kievitstraat', 'Zuiderlaan', 'Reigerstraat',
  'Rietstraat', 'Vissersstraat', 'Havenweg', 'Ankerstraat', 'Touwslagerij', 'Werfstraat',
  'Sluisweg', 'Kanaalstraat', 'Bakkerstraat', 'Korenstraat', 'Molenstraat', 'Schoolstraat',
  'Wiekstraat', 'Lindenstraat', 'Parklaan', 'Vlierstraat', 'Meidoornstraat', 'Esdoornstraat',
  'Stationsweg', 'Seinstraat', 'Wisselstraat', 'Merelstraat', 'Noorderlaan', 'Vinkstraat',
  'Lijsterstraat', 'Boomgaardweg', 'Dijkweg',
] as const;
export type StreetName = (typeof ROW_STREET_NAMES)[number];

/** From west to east. */
// prettier-ignore
const COLUMN_STREET_NAMES = [
  'Westersingel', 'Turfsteeg', 'Smidsstraat', 'Kuiperstraat', 'Gildelaan', 'Weverstraat',
  'Ververstraat', 'Blekerstraat', 'Brugstraat', 'Hofjespad', 'Kapelstraat', 'Zaagmolenstraat',
  'Marktstraat', 'Meelstraat', 'Graanstraat', 'Tuinstraat', 'Gemaallaan', 'Pakhuisstraat',
  'Drukkerstraat', 'Brouwerstraat', 'Fabriekslaan', 'Steenovenstraat', 'Kalkstraat',
  'Veldstraat', 'Oostersingel',
];

const MAIN_STREET_INTERVAL = 4;
const OMITTED_SEGMENT_FRACTION = 0.14;

/** An uninterrupted stretch of a street. */
export interface Street {
  name: string;
  isMain: boolean;
  points: GridPoint[];
}

/** Returns the position on `streetName` at `column`, which may be fractional. */
export function getStreetPosition(streetName: StreetName, column: number): Position {
  return getGridPosition(column, ROW_STREET_NAMES.indexOf(streetName) - MAX_ROW);
}

function listRowStreets(): Street[] {
  return ROW_STREET_NAMES.map((name, index) => ({
    name,
    isMain: index % MAIN_STREET_INTERVAL === 0,
    points: createRange(-MAX_COLUMN, MAX_COLUMN, 0.5).map(column => [column, index - MAX_ROW]),
  }));
}

/** Only main streets bridge the canal; the others also have random gaps. */
function listColumnStreets(): Street[] {
  const random = createSeededRandom(1);

  return COLUMN_STREET_NAMES.flatMap((name, index) => {
    const isMain = index % MAIN_STREET_INTERVAL === 0;
    const stretches: GridPoint[][] = [[]];

    for (const row of createRange(-MAX_ROW, MAX_ROW)) {
      stretches.at(-1)?.push([index - MAX_COLUMN, row]);
      if (!isMain && (row === CANAL_ROW || random.getNumber(0, 1) < OMITTED_SEGMENT_FRACTION)) {
        stretches.push([]);
      }
    }
    return stretches.filter(points => points.length > 1).map(points => ({ name, isMain, points }));
  });
}

export function listStreets(): Street[] {
  return [...listRowStreets(), ...listColumnStreets()];
}
