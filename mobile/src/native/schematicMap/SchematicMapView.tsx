import { measureDistanceM } from '@nabura/domain/geometry';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { MapCamera, MapViewProps } from '../../platform/maps';
import { findNearestPoint } from '../mapGeometry';
import { createProjection, type Projection, type ViewPoint } from './projection';
import { SchematicLayer } from './SchematicLayer';
import { SchematicMarker } from './SchematicMarker';

const TOUCH_RADIUS = 22;

function dispatchPress(point: ViewPoint, projection: Projection, props: MapViewProps): void {
  const position = projection.unprojectPoint(point);
  const touchEdge = projection.unprojectPoint({ x: point.x + TOUCH_RADIUS, y: point.y });
  const touchRadiusM = measureDistanceM(position, touchEdge);

  for (const { data, onFeaturePress } of [...props.sources].reverse()) {
    const feature = findNearestPoint(data.features, position, touchRadiusM);
    if (feature && onFeaturePress) {
      onFeaturePress(feature);
      return;
    }
  }

  props.onPress?.(position);
}

/** The map of a debug build without a Mapbox token. It has no base map, symbols or clusters. */
export function SchematicMapView(props: MapViewProps) {
  const [camera, setCamera] = useState(props.initialCamera);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const projection = useMemo(() => createProjection(camera, size), [camera, size]);

  const updateCamera = (getCamera: (current: Projection) => MapCamera) =>
    setCamera(currentCamera => getCamera(createProjection(currentCamera, size)));

  useImperativeHandle(props.ref, () => ({
    moveCamera: target =>
      updateCamera(({ viewport }) =>
        'center' in target ? { ...target, zoom: target.zoom ?? viewport.zoom } : target,
      ),
  }));

  const [isGestureActive, setIsGestureActive] = useState(false);
  const reportViewport = useEffectEvent(() => props.onViewportChange?.(projection.viewport));

  useEffect(() => {
    if (size.width > 0 && !isGestureActive) {
      reportViewport();
    }
  }, [camera, size, isGestureActive]);

  const startGesture = () => {
    setIsGestureActive(true);
    props.onGestureStart?.();
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .enabled(props.isInteractive)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) =>
      updateCamera(({ viewport, unprojectPoint }) => ({
        center: unprojectPoint({ x: size.width / 2 - changeX, y: size.height / 2 - changeY }),
        zoom: viewport.zoom,
      })),
    )
    .onEnd(() => setIsGestureActive(false));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(props.isInteractive)
    .onStart(startGesture)
    .onChange(({ scaleChange }) =>
      updateCamera(({ viewport }) => ({
        center: viewport.center,
        zoom: viewport.zoom + Math.log2(scaleChange),
      })),
    )
    .onEnd(() => setIsGestureActive(false));

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .onStart(point => dispatchPress(point, projection, props));

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .enabled(props.onLongPress !== undefined)
    .onStart(point => props.onLongPress?.(projection.unprojectPoint(point)));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap)}>
      <View
        accessibilityLabel={props.accessibilityLabel}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: props.backgroundColor }]}
      >
        <Svg width={size.width} height={size.height}>
          {props.sources.flatMap(({ data, layers }) =>
            layers.map(layer => (
              <SchematicLayer
                key={layer.id}
                layer={layer}
                features={data.features}
                projection={projection}
              />
            )),
          )}
        </Svg>
        {props.markers?.map(marker => (
          <SchematicMarker key={marker.id} marker={marker} projection={projection} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
