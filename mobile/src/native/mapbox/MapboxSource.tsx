import { ShapeSource } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { memo, useRef, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { MapSource, MapViewHandle } from '../../platform/maps';
import { findNearestPoint, toPosition } from '../mapGeometry';
import { hasText, MapboxLayer } from './MapboxLayer';

const CLUSTER_ZOOM_DURATION_MS = 350;

interface MapboxSourceProps extends MapViewHandle {
  source: MapSource;
  hasGlyphs: boolean;
}

function isCluster(feature: Feature): feature is Feature<Point> {
  return feature.properties?.cluster_id !== undefined;
}

/** Memoized, because `ShapeSource` serializes its data on every render. */
export const MapboxSource = memo(({ source, hasGlyphs, moveCamera }: MapboxSourceProps) => {
  const sourceRef = useRef<ShapeSource>(null);
  const { id, data, cluster, onFeaturePress } = source;

  async function expandCluster(feature: Feature<Point>): Promise<void> {
    const zoom = await sourceRef.current?.getClusterExpansionZoom(feature);
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();

    moveCamera(
      { center: toPosition(feature.geometry.coordinates), zoom },
      isMotionReduced ? 0 : CLUSTER_ZOOM_DURATION_MS,
    );
  }

  // `features` holds everything in a 44-point square around the touch.
  const handlePress: ComponentProps<typeof ShapeSource>['onPress'] = ({
    features,
    coordinates,
  }) => {
    const position = { lat: coordinates.latitude, lng: coordinates.longitude };
    const feature = findNearestPoint(features, position) ?? features[0];

    if (feature && isCluster(feature)) {
      void expandCluster(feature);
    } else if (feature) {
      onFeaturePress?.(feature);
    }
  };

  return (
    <ShapeSource
      ref={sourceRef}
      id={id}
      shape={data}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radius}
      clusterMaxZoomLevel={cluster?.maxZoom}
      // A source with a listener consumes the presses that the map would receive.
      onPress={cluster || onFeaturePress ? handlePress : undefined}
    >
      {source.layers
        .filter(layer => hasGlyphs || !hasText(layer))
        .map(layer => (
          <MapboxLayer key={layer.id} layer={layer} sourceID={id} />
        ))}
    </ShapeSource>
  );
});
