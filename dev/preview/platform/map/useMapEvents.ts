import type { Point } from 'geojson';
import type {
  GeoJSONSource,
  MapGeoJSONFeature,
  Map as MapLibreMap,
  MapMouseEvent,
} from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import type { MapViewProps } from '../../../../mobile/src/platform/maps';
import { getViewport, toPosition } from './mapCamera';

const LONG_PRESS_DELAY_MS = 500;

async function zoomIntoCluster(map: MapLibreMap, cluster: MapGeoJSONFeature): Promise<void> {
  const source = map.getSource<GeoJSONSource>(cluster.source);
  const zoom = await source?.getClusterExpansionZoom(cluster.properties.cluster_id);
  map.easeTo({ center: (cluster.geometry as Point).coordinates as [number, number], zoom });
}

function dispatchPress({ target: map, point, lngLat }: MapMouseEvent, props: MapViewProps): void {
  const pressableSources = props.sources.filter(source => source.onFeaturePress ?? source.cluster);
  const findSource = (id: string) => pressableSources.find(source => source.id === id);
  const feature = map.queryRenderedFeatures(point).find(({ source }) => findSource(source));

  if (!feature) {
    props.onPress?.(toPosition(lngLat));
  } else if (feature.properties.cluster) {
    void zoomIntoCluster(map, feature);
  } else {
    const { id, geometry, properties } = feature;
    findSource(feature.source)?.onFeaturePress?.({ type: 'Feature', id, geometry, properties });
  }
}

/** Connects the gesture and viewport callbacks in `props` to `map`. */
export function useMapEvents(map: MapLibreMap, props: MapViewProps): void {
  const reportPress = useEffectEvent((event: MapMouseEvent) => dispatchPress(event, props));
  const reportLongPress = useEffectEvent((event: MapMouseEvent) =>
    props.onLongPress?.(toPosition(event.lngLat)),
  );
  const reportViewport = useEffectEvent(() => props.onViewportChange?.(getViewport(map)));
  const reportGestureStart = useEffectEvent(() => props.onGestureStart?.());

  useEffect(() => {
    let pressStartMs = 0;

    const subscriptions = [
      map.on('mousedown', event => {
        pressStartMs = event.originalEvent.timeStamp;
      }),
      map.on('click', event => {
        const isLongPress = event.originalEvent.timeStamp - pressStartMs >= LONG_PRESS_DELAY_MS;
        return isLongPress ? reportLongPress(event) : reportPress(event);
      }),
      map.on('movestart', event => event.originalEvent && reportGestureStart()),
      map.on('moveend', () => reportViewport()),
    ];
    reportViewport();

    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [map]);
}
