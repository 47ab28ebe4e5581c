import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapMarker } from '../../platform/maps';
import type { Projection, ViewPoint } from './projection';

interface SchematicMarkerProps {
  marker: MapMarker;
  projection: Projection;
}

export function SchematicMarker({ marker, projection }: SchematicMarkerProps) {
  const origin = projection.projectPosition(marker.position);
  const [dragPoint, setDragPoint] = useState<ViewPoint | null>(null);
  const { x, y } = dragPoint ?? origin;

  const translateOrigin = (event: { translationX: number; translationY: number }) => ({
    x: origin.x + event.translationX,
    y: origin.y + event.translationY,
  });

  const drag = Gesture.Pan()
    .withTestId(`map-marker-${marker.id}-drag`)
    .runOnJS(true)
    .enabled(marker.onDragEnd !== undefined)
    // Activates before the map's own pan gesture.
    .minDistance(2)
    .onUpdate(event => setDragPoint(translateOrigin(event)))
    .onEnd(event => marker.onDragEnd?.(projection.unprojectPoint(translateOrigin(event))))
    .onFinalize(() => setDragPoint(null));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(marker.onPress !== undefined)
    .onStart(() => marker.onPress?.());

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} style={[styles.marker, { left: x, top: y }]}>
        {marker.content}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
