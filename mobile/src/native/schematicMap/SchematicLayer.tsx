import {
  featureFilter,
  latest as styleSpecification,
  normalizePropertyExpression,
  type Feature as StyleFeature,
  type FilterSpecification,
  type StylePropertySpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, Geometry } from 'geojson';
import { Circle, Path } from 'react-native-svg';

import type { MapLayer } from '../../platform/maps';
import { toPosition } from '../mapGeometry';
import type { Projection } from './projection';

const HEATMAP_DENSITY = 0.7;
const HEATMAP_OPACITY = 0.3;

interface ShapeProps {
  layer: MapLayer;
  feature: Feature;
  projection: Projection;
}

function toStyleFeature({ geometry, properties }: Feature): StyleFeature {
  return { type: geometry.type.replace('Multi', ''), properties: properties ?? {} } as StyleFeature;
}

function evaluatePaint({ layer, feature, projection }: ShapeProps, name: string): unknown {
  const specifications: Record<string, unknown> = styleSpecification[`paint_${layer.type}`];
  const specification = specifications[name] as StylePropertySpecification;
  const value = layer.paint?.[name] ?? specification.default;

  return normalizePropertyExpression(value, name, specification).evaluate(
    { zoom: projection.viewport.zoom, heatmapDensity: HEATMAP_DENSITY },
    toStyleFeature(feature),
  );
}

function listLines(geometry: Geometry): number[][][] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

function formatPath(geometry: Geometry, projection: Projection): string {
  const formatPoint = (coordinates: number[]) => {
    const { x, y } = projection.projectPosition(toPosition(coordinates));
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };

  return listLines(geometry)
    .map(line => `M${line.map(formatPoint).join('L')}`)
    .join('');
}

function FeatureShape(props: ShapeProps) {
  const { layer, projection } = props;
  const { geometry } = props.feature;
  const getColor = (name: string) => String(evaluatePaint(props, `${layer.type}-${name}`));
  const getNumber = (name: string) => Number(evaluatePaint(props, `${layer.type}-${name}`));

  if (layer.type === 'fill' || layer.type === 'line') {
    const paint =
      layer.type === 'fill'
        ? { fill: getColor('color') }
        : { fill: 'none', stroke: getColor('color'), strokeWidth: getNumber('width') };

    return (
      <Path
        {...paint}
        d={formatPath(geometry, projection)}
        opacity={getNumber('opacity')}
        fillRule="evenodd"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }

  if (layer.type === 'symbol' || geometry.type !== 'Point') {
    return null;
  }

  const { x, y } = projection.projectPosition(toPosition(geometry.coordinates));
  const paint =
    layer.type === 'heatmap'
      ? { fillOpacity: HEATMAP_OPACITY }
      : {
          fillOpacity: getNumber('opacity'),
          stroke: getColor('stroke-color'),
          strokeWidth: getNumber('stroke-width'),
        };

  return <Circle {...paint} cx={x} cy={y} r={getNumber('radius')} fill={getColor('color')} />;
}

interface SchematicLayerProps extends Omit<ShapeProps, 'feature'> {
  features: Feature[];
}

/** Omits symbols, and draws a heatmap as translucent circles. */
export function SchematicLayer({ layer, features, projection }: SchematicLayerProps) {
  const { filter } = featureFilter(layer.filter as FilterSpecification | undefined, layer.id);

  return features
    .filter(feature => filter({ zoom: projection.viewport.zoom }, toStyleFeature(feature)))
    .map((feature, index) => (
      <FeatureShape key={index} layer={layer} feature={feature} projection={projection} />
    ));
}
