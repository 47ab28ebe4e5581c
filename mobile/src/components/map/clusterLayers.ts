import type { MapLayer } from '../../platform/maps';
import type { Theme } from '../../styles/theme';

export const IS_CLUSTER = ['has', 'point_count'];

/** Draws the features that have `point_count` as turquoise circles with that count. */
export function createClusterLayers(sourceId: string, { colors }: Theme): MapLayer[] {
  const radius = ['step', ['get', 'point_count'], 17, 10, 20, 100, 24, 1000, 28];

  return [
    {
      id: `${sourceId}-cluster`,
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        'circle-radius': radius,
        'circle-color': colors.primary,
        'circle-stroke-width': 5,
        'circle-stroke-color': colors.primary,
        'circle-stroke-opacity': 0.35,
      },
    },
    {
      id: `${sourceId}-cluster-count`,
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-size': 15,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.onPrimary },
    },
  ];
}
