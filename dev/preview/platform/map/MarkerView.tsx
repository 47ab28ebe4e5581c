import { Marker } from 'maplibre-gl';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../../mobile/src/platform/maps';
import { toPosition } from './mapCamera';

export function MarkerView({
  map,
  position,
  content,
  onPress,
  onDragEnd,
}: MapMarker & { map: MapLibreMap }) {
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  const isDraggable = onDragEnd !== undefined;

  const reportDragEnd = useEffectEvent(() => onDragEnd?.(toPosition(marker.getLngLat())));
  const reportPress = useEffectEvent((event: MouseEvent) => {
    if (onPress) {
      event.stopPropagation();
      onPress();
    }
  });

  useEffect(() => {
    marker.setLngLat([position.lng, position.lat]).setDraggable(isDraggable);
  }, [marker, position.lat, position.lng, isDraggable]);

  useEffect(() => {
    marker.addTo(map);
    marker.getElement().onclick = event => reportPress(event);
    const subscription = marker.on('dragend', () => reportDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(content, marker.getElement());
}
