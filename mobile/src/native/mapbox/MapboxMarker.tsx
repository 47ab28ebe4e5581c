import { toCoordinates } from '@nabura/domain/geometry';
import { PointAnnotation } from '@rnmapbox/maps';
import { useState } from 'react';

import type { MapMarker } from '../../platform/maps';
import { toPosition } from '../mapGeometry';

export function MapboxMarker({ id, position, content, onPress, onDragEnd }: MapMarker) {
  const [pressCount, setPressCount] = useState(0);

  const handleSelected = () => {
    setPressCount(pressCount + 1);
    onPress?.();
  };

  return (
    <PointAnnotation
      // A press on a selected annotation only deselects it, so each press mounts a new one.
      key={String(pressCount)}
      id={id}
      coordinate={toCoordinates(position)}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ geometry }) => onDragEnd?.(toPosition(geometry.coordinates))}
      onSelected={onPress && handleSelected}
    >
      {content}
    </PointAnnotation>
  );
}
