import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapLayer, MapSource, MapViewProps } from '../../../../mobile/src/platform/maps';
import { TOOLS_PATH } from '../../../stack/toolsClient';
import { BASE_SOURCE_ID, createBaseLayers } from './baseLayers';

/** A style without `glyphs` uses the page's fonts. The first name sets the weight. */
const TEXT_FONT = ['Roboto Bold', 'Roboto'];

interface MapStyleOptions extends Pick<
  MapViewProps,
  'sources' | 'colorScheme' | 'backgroundColor'
> {
  areTilesAvailable: boolean;
}

function hasText(layer: MapLayer): boolean {
  return layer.layout?.['text-field'] !== undefined;
}

function toSourceSpecification({ data, cluster }: MapSource): SourceSpecification {
  const clusterOptions = cluster && {
    cluster: true,
    clusterRadius: cluster.radius,
    clusterMaxZoom: cluster.maxZoom,
    maxzoom: cluster.maxZoom + 1,
  };
  return { type: 'geojson', data, ...clusterOptions };
}

function toLayerSpecification(layer: MapLayer, sourceId: string): LayerSpecification {
  const { id, type, filter, paint = {} } = layer;
  const layout = { ...layer.layout, ...(hasText(layer) && { 'text-font': TEXT_FONT }) };
  return {
    id,
    type,
    source: sourceId,
    layout,
    paint,
    ...(filter && { filter }),
  } as LayerSpecification;
}

export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const { sources, colorScheme, backgroundColor, areTilesAvailable } = options;

  const appLayers = sources.flatMap(source =>
    source.layers
      .filter(layer => areTilesAvailable || !hasText(layer))
      .map(layer => toLayerSpecification(layer, source.id)),
  );

  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      [BASE_SOURCE_ID]: {
        type: 'geojson',
        data: `${window.location.origin}${TOOLS_PATH}/base-map`,
      },
      ...Object.fromEntries(sources.map(source => [source.id, toSourceSpecification(source)])),
    },
    layers: [
      { id: 'base-background', type: 'background', paint: { 'background-color': backgroundColor } },
      ...(areTilesAvailable ? createBaseLayers(colorScheme) : []),
      ...appLayers,
    ],
  };
}
