import { CircleLayer, FillLayer, HeatmapLayer, LineLayer, SymbolLayer } from '@rnmapbox/maps';
import type { ComponentProps, JSXElementConstructor } from 'react';

import type { MapLayer } from '../../platform/maps';

interface LayerProps {
  id: string;
  sourceID: string;
  filter: ComponentProps<typeof FillLayer>['filter'];
  style: Record<string, unknown>;
}

const LAYER_COMPONENTS: Record<MapLayer['type'], JSXElementConstructor<LayerProps>> = {
  circle: CircleLayer,
  fill: FillLayer,
  heatmap: HeatmapLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};

const TEXT_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

export function hasText(layer: MapLayer): boolean {
  return layer.layout?.['text-field'] !== undefined;
}

function toCamelCase(name: string): string {
  return name.replace(/-([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

/** The library takes `layout` and `paint` as one object with keys in camel case. */
function toLayerStyle(layer: MapLayer): Record<string, unknown> {
  const font = hasText(layer) ? { 'text-font': TEXT_FONT } : {};
  const entries = Object.entries({ ...layer.layout, ...layer.paint, ...font });

  return Object.fromEntries(entries.map(([name, value]) => [toCamelCase(name), value]));
}

export function MapboxLayer({ layer, sourceID }: { layer: MapLayer; sourceID: string }) {
  const Layer = LAYER_COMPONENTS[layer.type];

  return (
    <Layer
      id={layer.id}
      sourceID={sourceID}
      filter={layer.filter as LayerProps['filter']}
      style={toLayerStyle(layer)}
    />
  );
}
