import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { MapViewProps } from '../../../../mobile/src/platform/maps';
import { moveCamera } from './mapCamera';
import { MarkerView } from './MarkerView';
import { useMapEvents } from './useMapEvents';
import { useMapStyle } from './useMapStyle';

setWorkerUrl(workerUrl);

function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    attributionControl: false,
    boxZoom: false,
    dragRotate: false,
    keyboard: false,
    touchPitch: false,
    renderWorldCopies: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();

  // The container carries the label. Screenshots wait until `data-rendering` is absent.
  Object.assign(map.getCanvas(), { ariaHidden: 'true', tabIndex: -1 });
  container.toggleAttribute('data-rendering', true);
  map.on('dataloading', () => container.toggleAttribute('data-rendering', true));
  map.on('render', () => container.toggleAttribute('data-rendering', true));
  map.on('idle', () => container.toggleAttribute('data-rendering', false));
  return map;
}

function MapContent({ map, viewProps }: { map: MapLibreMap; viewProps: MapViewProps }) {
  const { isInteractive, markers = [] } = viewProps;

  useMapStyle(map, viewProps);
  useMapEvents(map, viewProps);

  useEffect(() => {
    const handlers = [map.dragPan, map.scrollZoom, map.doubleClickZoom, map.touchZoomRotate];
    handlers.forEach(handler => (isInteractive ? handler.enable() : handler.disable()));
  }, [map, isInteractive]);

  return markers.map(marker => <MarkerView key={marker.id} map={map} {...marker} />);
}

export function MapView(props: MapViewProps) {
  const { ref, accessibilityLabel, attributionBottomInset = 0 } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const cameraRef = useRef(props.initialCamera);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const map = createMap(containerRef.current);
    void map.once('style.load', () => {
      moveCamera(map.resize(), cameraRef.current, 0);
      setLoadedMap(map);
    });
    return () => {
      setLoadedMap(null);
      map.remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) => {
      cameraRef.current = camera;
      if (loadedMap) {
        moveCamera(loadedMap, camera, durationMs);
      }
    },
  }));

  return (
    <div className="fill map" role="group" aria-label={accessibilityLabel}>
      <div ref={containerRef} className="map-canvas" />
      {loadedMap && <MapContent map={loadedMap} viewProps={props} />}
      <div className="map-attribution" style={{ bottom: attributionBottomInset }} aria-hidden>
        <span>MapLibre</span>
        <span className="map-attribution-icon">i</span>
      </div>
    </div>
  );
}
