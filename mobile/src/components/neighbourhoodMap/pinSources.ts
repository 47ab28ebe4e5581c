import { CONTRIBUTION_TYPES } from '@nabura/domain/contributions';
import type { MapCluster, MapPin } from '@nabura/domain/map';

import type { MapLayer, MapSource } from '../../platform/maps';
import type { Theme } from '../../styles/theme';
import { createClusterLayers, IS_CLUSTER } from '../map/clusterLayers';
import { createFeatureCollection, createPointFeature } from '../map/mapSources';
import { PIN_ICON_SIZE } from './pinIcons';

const POPULAR_PIN_COUNT = 3;
const POPULAR_MIN_LIKE_COUNT = 3;
const CLUSTERING = { radius: 40, maxZoom: 17 };

/** `iconOffset` is in image pixels. */
const PIN_SHAPES = {
  regular: { radius: 16, iconOffset: [0, 0], opacity: 1 },
  popular: { radius: 24, iconOffset: [0, -24], opacity: 1 },
  unsent: { radius: 16, iconOffset: [0, 0], opacity: 0.6 },
};

function createPinLayers(shapeName: keyof typeof PIN_SHAPES, theme: Theme): MapLayer[] {
  const { radius, iconOffset, opacity } = PIN_SHAPES[shapeName];
  const colorCases = CONTRIBUTION_TYPES.flatMap(type => [type, theme.tones[type].foreground]);
  const filter = ['!', IS_CLUSTER];

  return [
    {
      id: `${shapeName}-pin`,
      type: 'circle',
      filter,
      paint: {
        'circle-radius': radius,
        'circle-color': ['match', ['get', 'type'], ...colorCases, theme.colors.link],
        'circle-opacity': opacity,
        'circle-stroke-width': 2,
        'circle-stroke-color': theme.colors.background,
      },
    },
    {
      id: `${shapeName}-pin-icon`,
      type: 'symbol',
      filter,
      layout: {
        'icon-image': ['concat', ['get', 'type'], `-${theme.colorScheme}`],
        'icon-size': PIN_ICON_SIZE,
        'icon-offset': iconOffset,
        'icon-allow-overlap': true,
      },
    },
  ];
}

function createLikeCountLayer({ colors }: Theme): MapLayer {
  return {
    id: 'popular-pin-count',
    type: 'symbol',
    layout: {
      'text-field': ['to-string', ['get', 'likeCount']],
      'text-size': 14,
      'text-offset': [0, 0.8],
    },
    paint: { 'text-color': colors.background },
  };
}

function toPinFeatures(pins: MapPin[]) {
  return createFeatureCollection(
    pins.map(pin =>
      createPointFeature(pin, { contributionId: pin.id, type: pin.type, likeCount: pin.likeCount }),
    ),
  );
}

export function selectPopularPins(pins: MapPin[]): MapPin[] {
  return pins
    .filter(pin => pin.type === 'idea' && pin.likeCount >= POPULAR_MIN_LIKE_COUNT)
    .sort((first, second) => second.likeCount - first.likeCount)
    .slice(0, POPULAR_PIN_COUNT);
}

/** Popular ideas and unsent contributions have their own sources, so no cluster absorbs them. */
export function createPinSources(pins: MapPin[], unsentPins: MapPin[], theme: Theme): MapSource[] {
  const popularPins = selectPopularPins(pins);

  return [
    {
      id: 'pins',
      data: toPinFeatures(pins.filter(pin => !popularPins.includes(pin))),
      cluster: CLUSTERING,
      layers: [...createClusterLayers('pins', theme), ...createPinLayers('regular', theme)],
    },
    {
      id: 'popular-pins',
      data: toPinFeatures(popularPins),
      layers: [...createPinLayers('popular', theme), createLikeCountLayer(theme)],
    },
    {
      id: 'unsent-pins',
      data: toPinFeatures(unsentPins),
      layers: createPinLayers('unsent', theme),
    },
  ];
}

/** The clusters that the server returns when the area holds too many pins. */
export function createServerClusterSource(clusters: MapCluster[], theme: Theme): MapSource {
  return {
    id: 'server-clusters',
    data: createFeatureCollection(
      clusters.map(({ count, ...position }) =>
        createPointFeature(position, { ...position, point_count: count }),
      ),
    ),
    layers: createClusterLayers('server-clusters', theme),
  };
}
