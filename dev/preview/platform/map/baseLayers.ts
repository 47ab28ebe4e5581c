import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

export const BASE_SOURCE_ID = 'base';

const COLORS_BY_SCHEME = {
  light: {
    land: '#ECEFEB',
    building: '#DFE2DF',
    street: '#FFFFFF',
    park: '#D2EBD0',
    water: '#BEE0EE',
    label: '#7B848C',
  },
  dark: {
    land: '#191D21',
    building: '#22272C',
    street: '#2D343A',
    park: '#182B1F',
    water: '#122833',
    label: '#7F8A95',
  },
};

function selectKind(kind: string) {
  const filter: ExpressionSpecification = ['==', ['get', 'kind'], kind];
  return { id: `base-${kind}`, source: BASE_SOURCE_ID, filter };
}

function selectStreetWidth(mainWidth: number, sideWidth: number): ExpressionSpecification {
  return ['case', ['get', 'isMain'], mainWidth, sideWidth];
}

export function createBaseLayers(colorScheme: 'light' | 'dark'): LayerSpecification[] {
  const colors = COLORS_BY_SCHEME[colorScheme];

  const createFillLayer = (kind: 'building' | 'park' | 'water'): LayerSpecification => ({
    ...selectKind(kind),
    type: 'fill',
    paint: { 'fill-color': colors[kind] },
  });

  const createLabelLayer = (
    kind: string,
    placement: 'line' | 'point',
    minzoom: number,
  ): LayerSpecification => ({
    ...selectKind(kind),
    id: `base-${kind}-text`,
    type: 'symbol',
    minzoom,
    layout: {
      'symbol-placement': placement,
      'symbol-spacing': 400,
      'text-field': ['get', 'name'],
      'text-font': ['Roboto'],
      'text-size': 10.5,
    },
    paint: { 'text-color': colors.label },
  });

  return [
    { id: 'base-land', type: 'background', paint: { 'background-color': colors.land } },
    createFillLayer('water'),
    { ...createFillLayer('building'), minzoom: 12.5 },
    {
      ...selectKind('street'),
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.street,
        // prettier-ignore
        'line-width': [
          'interpolate', ['exponential', 1.8], ['zoom'],
          12, selectStreetWidth(2, 1),
          18, selectStreetWidth(72, 44),
        ],
      },
    },
    createFillLayer('park'),
    createLabelLayer('street', 'line', 15),
    createLabelLayer('waterLabel', 'line', 14),
    createLabelLayer('parkLabel', 'point', 14.5),
  ];
}
