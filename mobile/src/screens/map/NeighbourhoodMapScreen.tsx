import type { ContributionType } from '@nabura/domain/contributions';
import type { Position } from '@nabura/domain/geometry';
import { isInsideZone } from '@nabura/domain/zones';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { StatusBarScrim } from '../../components/layout/StatusBarScrim';
import { BaseMap } from '../../components/map/BaseMap';
import { createZoneCamera, MAP_PADDING, STREET_ZOOM } from '../../components/map/mapCameras';
import { MapActions } from '../../components/neighbourhoodMap/MapActions';
import { MapToolbar } from '../../components/neighbourhoodMap/MapToolbar';
import { PIN_ICONS } from '../../components/neighbourhoodMap/pinIcons';
import { PopularSheet, SHEET_HEIGHTS } from '../../components/neighbourhoodMap/PopularSheet';
import { useMapContent } from '../../hooks/neighbourhoodMap/useMapContent';
import { useNeighbourhoodSources } from '../../hooks/neighbourhoodMap/useNeighbourhoodSources';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocateDevice } from '../../hooks/useLocation';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useStartCamera } from '../../hooks/useStartCamera';
import { widenBoundingBox } from '../../location/coarsePosition';
import type { MapViewport } from '../../platform/maps';
import { spacing } from '../../styles/tokens';

const CLUSTER_ZOOM_STEP = 2;

/** Keeps a zone clear of the chips above and the sheet below. */
const ZONE_PADDING = { ...MAP_PADDING, top: 120, bottom: SHEET_HEIGHTS.partial + spacing.xl };

export function NeighbourhoodMapScreen() {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { mapRef, moveCamera } = useMapCamera();
  const { startCamera, releaseCamera } = useStartCamera(moveCamera, ZONE_PADDING);
  const { locateDevice, isLocating } = useLocateDevice();

  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [type, setType] = useState<ContributionType | null>(null);
  const [areZonesVisible, setAreZonesVisible] = useState(true);
  const [sheetHeight, setSheetHeight] = useState(SHEET_HEIGHTS.partial);
  const isSheetExpanded = sheetHeight === SHEET_HEIGHTS.expanded;

  const zoom = viewport?.zoom ?? 0;
  const onClusterPress = useCallback(
    (center: Position) => moveCamera({ center, zoom: zoom + CLUSTER_ZOOM_STEP }),
    [moveCamera, zoom],
  );

  const boundingBox = viewport && widenBoundingBox(viewport.bounds);
  const { content, isError, refetch } = useMapContent(boundingBox, type ?? undefined);
  const sources = useNeighbourhoodSources(content, { type, areZonesVisible, onClusterPress });

  const [centerOnDevice] = useAsyncAction(async () => {
    const sample = await locateDevice();
    if (sample) {
      releaseCamera();
      moveCamera({ center: sample, zoom: STREET_ZOOM });
    }
  });

  function openContributionForm(position: Position | undefined) {
    const projectId = content.zones.find(
      ({ zone }) => position && isInsideZone(position, zone),
    )?.id;
    navigation.navigate('ContributionForm', { position, projectId, type: type ?? undefined });
  }

  return (
    <Screen>
      <BaseMap
        ref={mapRef}
        accessibilityLabel={t('label')}
        isInteractive
        initialCamera={startCamera}
        sources={sources}
        icons={PIN_ICONS}
        attributionBottomInset={sheetHeight}
        onViewportChange={setViewport}
        onGestureStart={releaseCamera}
        onLongPress={openContributionForm}
      />
      <StatusBarScrim />
      <MapToolbar
        type={type}
        onTypeChange={setType}
        areZonesVisible={areZonesVisible}
        onZoneVisibilityChange={setAreZonesVisible}
        onZoneSelect={zone => moveCamera(createZoneCamera(zone, ZONE_PADDING))}
        onRetry={isError ? refetch : undefined}
      />
      {!isSheetExpanded && (
        <MapActions
          bottomInset={sheetHeight}
          isLocating={isLocating}
          onLocate={centerOnDevice}
          onAdd={() => openContributionForm(viewport?.center)}
        />
      )}
      <PopularSheet
        visibleBounds={viewport?.bounds}
        type={type}
        isExpanded={isSheetExpanded}
        onHeightChange={setSheetHeight}
      />
    </Screen>
  );
}
