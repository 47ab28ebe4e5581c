import type { BoundingBox } from '@nabura/domain/geometry';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStartCamera } from '../../hooks/useStartCamera';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocateDevice } from '../../hooks/useLocation';
import type { useMapCamera } from '../../hooks/useMapCamera';
import { useCornerMarkers } from '../../hooks/zones/useCornerMarkers';
import type { OutlineEditor } from '../../hooks/zones/useOutlineEditor';
import type { MapInsets } from '../../platform/maps';
import { useTheme } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { BaseMap } from '../map/BaseMap';
import { createZoneCamera, NEIGHBOURHOOD_ZOOM } from '../map/mapCameras';
import { createOutlineSources } from './outlineSources';
import { OutlineStatus } from './OutlineStatus';

/** Keeps the corners clear of the buttons and the attribution. */
export const OUTLINE_MAP_PADDING: MapInsets = {
  top: spacing.xxl,
  right: sizes.touchTarget + spacing.xxl,
  bottom: sizes.touchTarget + spacing.lg,
  left: spacing.xxl,
};

interface OutlineMapProps {
  editor: OutlineEditor;
  camera: ReturnType<typeof useMapCamera>;
}

export function OutlineMap({ editor, camera: { mapRef, moveCamera } }: OutlineMapProps) {
  const { t } = useTranslation(['projects', 'common']);
  const theme = useTheme();
  const { locateDevice, isLocating } = useLocateDevice();
  const [bounds, setBounds] = useState<BoundingBox | null>(null);
  const markers = useCornerMarkers(editor, bounds);

  const { outline, zone, violation } = editor;
  const sources = useMemo(
    () => createOutlineSources(outline, zone, violation, theme),
    [outline, zone, violation, theme],
  );

  const { startCamera, releaseCamera } = useStartCamera(newCamera => {
    if (outline.length === 0) {
      moveCamera(newCamera);
    }
  }, OUTLINE_MAP_PADDING);

  const [centerOnDevice] = useAsyncAction(async () => {
    const sample = await locateDevice();
    if (sample) {
      moveCamera({ center: sample, zoom: NEIGHBOURHOOD_ZOOM });
    }
  });

  return (
    <>
      <View style={styles.map}>
        <BaseMap
          ref={mapRef}
          accessibilityLabel={t('zone.title')}
          isInteractive
          initialCamera={zone ? createZoneCamera(zone, OUTLINE_MAP_PADDING) : startCamera}
          sources={sources}
          markers={markers ?? []}
          onPress={markers || editor.selectedPath ? editor.placeCorner : undefined}
          onGestureStart={releaseCamera}
          onViewportChange={viewport => setBounds(viewport.bounds)}
        />
        <View style={styles.buttons}>
          <IconButton
            variant="floating"
            icon="locate-outline"
            label={t('common:location.locate')}
            isLoading={isLocating}
            onPress={centerOnDevice}
          />
          <IconButton
            variant="floating"
            icon="arrow-undo-outline"
            label={t('zone.undo')}
            isDisabled={!editor.hasChanges}
            onPress={editor.undoChange}
          />
          <IconButton
            variant="floating"
            icon="trash-outline"
            label={t('zone.clear')}
            isDisabled={outline.length === 0}
            onPress={editor.clearOutline}
          />
        </View>
      </View>
      <OutlineStatus editor={editor} areCornersHidden={markers === null} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  buttons: { position: 'absolute', top: spacing.md, right: spacing.md, gap: spacing.sm },
});
