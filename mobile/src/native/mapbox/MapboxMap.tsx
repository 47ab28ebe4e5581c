import { Images, MapView } from '@rnmapbox/maps';
import { StyleSheet } from 'react-native';

import type { MapViewProps } from '../../platform/maps';
import { toPosition } from '../mapGeometry';
import { MapboxMarker } from './MapboxMarker';
import { MapboxSource } from './MapboxSource';
import type { CameraController } from './useCameraController';
import { useCameraEvents } from './useCameraEvents';
import { useStyleLoading } from './useStyleLoading';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

interface MapboxMapProps extends Omit<MapViewProps, 'ref' | 'initialCamera'> {
  cameraController: CameraController;
  /** False draws the sources on `backgroundColor`, which needs no network. */
  hasBaseMap: boolean;
  onStyleFailure: () => void;
}

function createPlainStyle(backgroundColor: string): string {
  const layer = { id: 'plain', type: 'background', paint: { 'background-color': backgroundColor } };
  return JSON.stringify({ version: 8, sources: {}, layers: [layer] });
}

export function MapboxMap(props: MapboxMapProps) {
  const { cameraController, hasBaseMap, backgroundColor, isInteractive } = props;
  const { isStyleLoaded, handleLoad, handleError } = useStyleLoading(props.onStyleFailure);
  const handleMapState = useCameraEvents(isStyleLoaded, {
    onGestureStart: props.onGestureStart,
    onViewportChange: viewport => {
      cameraController.saveCamera({ center: viewport.center, zoom: viewport.zoom });
      props.onViewportChange?.(viewport);
    },
  });
  const ornamentBottom = (props.attributionBottomInset ?? 0) + ORNAMENT_MARGIN;

  return (
    <MapView
      accessibilityLabel={props.accessibilityLabel}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
      styleURL={hasBaseMap ? STYLE_URLS[props.colorScheme] : undefined}
      styleJSON={hasBaseMap ? undefined : createPlainStyle(backgroundColor)}
      projection="mercator"
      // An Android SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Both are on the left, because the screens put their buttons on the right.
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onDidFinishLoadingStyle={handleLoad}
      onDidFinishLoadingMap={handleLoad}
      onMapLoadingError={handleError}
      onCameraChanged={handleMapState}
      onMapIdle={handleMapState}
      onPress={({ geometry }) => props.onPress?.(toPosition(geometry.coordinates))}
      onLongPress={({ geometry }) => props.onLongPress?.(toPosition(geometry.coordinates))}
    >
      <cameraController.NativeCamera />
      {props.icons && <Images images={props.icons} />}
      {props.sources.map(source => (
        <MapboxSource
          key={source.id}
          source={source}
          hasGlyphs={hasBaseMap}
          moveCamera={cameraController.moveCamera}
        />
      ))}
      {/* Android adds its annotation layer with the first marker; it must follow the other layers. */}
      {isStyleLoaded && props.markers?.map(marker => <MapboxMarker key={marker.id} {...marker} />)}
    </MapView>
  );
}
