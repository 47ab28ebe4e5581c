import { PATTERN_MIN_PERSON_COUNT } from '@nabura/domain/patterns';
import type { PatternCollection } from '@nabura/domain/patterns';

import type { MapSource } from '../../platform/maps';
import type { Trip } from '../../store/traces/tripHistory';
import { patternPalette } from '../../styles/patternPalette';
import type { Theme } from '../../styles/theme';
import { createFeature, createFeatureCollection } from '../map/mapSources';
import { convertToPointsAtZoomZero } from './mapScale';
import { ROUND_LINE_LAYOUT } from './tripSources';

export const PATTERN_VIEWS = ['heat', 'feeling'] as const;
export type PatternView = (typeof PATTERN_VIEWS)[number];

/** The smallest radius at which neighbouring cells blend into an even line. */
const HEAT_RADIUS_M = 72;
const FEELING_RADIUS_M = 23;
/** Keeps the hottest colour for a busy street, instead of giving it to the only street. */
const MIN_HEAT_SCALE_COUNT = 10;
const MAX_ZOOM = 22;

/** Returns the person count that gets the hottest colour. */
export function getHeatScaleCount({ features }: PatternCollection): number {
  return Math.max(MIN_HEAT_SCALE_COUNT, ...features.map(cell => cell.properties.personCount));
}

/** Returns an expression that keeps a radius at `radiusM` on the ground at every zoom level. */
function scaleWithZoom(radiusM: number, { features }: PatternCollection): unknown[] {
  const radius = convertToPointsAtZoomZero(radiusM, features[0]?.geometry.coordinates[1] ?? 0);
  return ['interpolate', ['exponential', 2], ['zoom'], 0, radius, MAX_ZOOM, radius * 2 ** MAX_ZOOM];
}

function interpolateLinearly(input: unknown[], stops: [number, unknown][]): unknown[] {
  return ['interpolate', ['linear'], input, ...stops.flat()];
}

export function createHeatSource(cells: PatternCollection): MapSource {
  const [lowColor, middleColor, highColor] = patternPalette.heat;

  const paint = {
    'heatmap-radius': scaleWithZoom(HEAT_RADIUS_M, cells),
    'heatmap-intensity': 1.8,
    'heatmap-opacity': 0.85,
    'heatmap-weight': interpolateLinearly(
      ['get', 'personCount'],
      [
        [PATTERN_MIN_PERSON_COUNT, 0.3],
        [getHeatScaleCount(cells), 1],
      ],
    ),
    'heatmap-color': interpolateLinearly(
      ['heatmap-density'],
      [
        [0.08, patternPalette.heatEdge],
        [0.24, lowColor],
        [0.38, lowColor],
        [0.62, middleColor],
        [0.95, highColor],
      ],
    ),
  };
  return { id: 'heat', data: cells, layers: [{ id: 'heat', type: 'heatmap', paint }] };
}

export function createFeelingSource(cells: PatternCollection, { colors }: Theme): MapSource {
  // A cell with too few answers gets the value 0.
  const scale = [colors.inputBorder, ...patternPalette.feeling];

  const paint = {
    'circle-radius': scaleWithZoom(FEELING_RADIUS_M, cells),
    'circle-opacity': 0.9,
    'circle-color': interpolateLinearly(
      ['coalesce', ['get', 'averageFeeling'], 0],
      scale.map((color, value) => [value, color]),
    ),
  };
  return { id: 'feeling', data: cells, layers: [{ id: 'feeling', type: 'circle', paint }] };
}

export function createOwnTripSource(trips: Trip[], { colors }: Theme): MapSource {
  const lines = trips.flatMap(trip => trip.outline);
  const paint = { 'line-color': colors.text, 'line-width': 1.5, 'line-opacity': 0.75 };

  return {
    id: 'own-trips',
    data: createFeatureCollection(
      lines.map(coordinates => createFeature({ type: 'LineString', coordinates })),
    ),
    layers: [{ id: 'own-trips', type: 'line', layout: ROUND_LINE_LAYOUT, paint }],
  };
}
