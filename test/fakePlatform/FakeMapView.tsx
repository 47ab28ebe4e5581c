import { getBoundingBoxCenter } from '@nabura/domain/geometry';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

const DEFAULT_ZOOM = 14;

function calculateViewport({ bounds, center, zoom = DEFAULT_ZOOM }) {
  if (bounds) {
    return { center: getBoundingBoxCenter(bounds), zoom, bounds };
  }

  const { lat, lng } = center;
  const margin = 140 / 2 ** zoom;
  return {
    center: { lat, lng },
    zoom,
    bounds: [lng - margin, lat - margin, lng + margin, lat + margin],
  };
}

/** Exposes its props and `viewport` on the view with the test id `map`. */
export function FakeMapView({ ref, ...props }) {
  const [viewport, setViewport] = useState(() => calculateViewport(props.initialCamera));
  const reportViewport = useEffectEvent(() => props.onViewportChange?.(viewport));

  useImperativeHandle(ref, () => ({
    moveCamera: camera => setViewport(calculateViewport(camera)),
  }));
  useEffect(() => void reportViewport(), [viewport]);

  return <View testID="map" viewport={viewport} {...props} />;
}
