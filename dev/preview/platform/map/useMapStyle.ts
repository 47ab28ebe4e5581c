import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { MapViewProps } from '../../../../mobile/src/platform/maps';
import { deviceStore } from '../../device/deviceState';
import { loadImage } from '../photos';
import { createMapStyle } from './mapStyle';

/** Keeps the sources, layers and icons of `map` equal to `props`. */
export function useMapStyle(map: MapLibreMap, props: MapViewProps): void {
  const { sources, colorScheme, backgroundColor, icons } = props;
  const areTilesAvailable = useStore(deviceStore, state => state.areTilesAvailable);

  useEffect(() => {
    // MapLibre applies only the differences from the current style.
    map.setStyle(createMapStyle({ sources, colorScheme, backgroundColor, areTilesAvailable }));
  }, [map, sources, colorScheme, backgroundColor, areTilesAvailable]);

  useEffect(() => {
    let isCurrent = true;

    async function replaceIcon(name: string, url: string) {
      const image = await loadImage(url);
      if (!isCurrent) {
        return;
      }
      if (map.hasImage(name)) {
        map.removeImage(name);
      }
      map.addImage(name, image);
    }

    // Vite resolves an image import to its URL.
    Object.entries(icons ?? {}).forEach(([name, url]) => void replaceIcon(name, String(url)));
    return () => {
      isCurrent = false;
    };
  }, [map, icons]);
}
