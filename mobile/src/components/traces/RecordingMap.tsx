import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePrivacyZones } from '../../hooks/traces/usePrivacyZones';
import { usePosition } from '../../hooks/useLocation';
import { useMapCamera } from '../../hooks/useMapCamera';
import type { RecorderState } from '../../store/traces/recorder';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { BaseMap } from '../map/BaseMap';
import { OVERVIEW_CAMERA } from '../map/mapCameras';
import { createPositionSource } from '../map/mapSources';
import { PANEL_OVERLAP } from './MapPanel';
import { createZoneLabelMarker } from './PrivacyZoneLabel';
import { createPrivacyZoneSource, createTripSource } from './tripSources';

const RECORDING_ZOOM = 14.4;

type RecordingMapProps = Pick<RecorderState, 'earlierLine' | 'recentLine' | 'lastPoint'>;

/** The live line. The camera follows the position until the user moves the map. */
export const RecordingMap = memo(function RecordingMapView({
  earlierLine,
  recentLine,
  lastPoint,
}: RecordingMapProps) {
  const { t } = useTranslation('traces');
  const theme = useTheme();
  const zones = usePrivacyZones();
  const devicePosition = usePosition();
  const position = lastPoint ?? devicePosition;
  const { mapRef, moveCamera } = useMapCamera();
  const [isFollowing, setIsFollowing] = useState(true);

  const sources = [
    useMemo(() => createPrivacyZoneSource(zones, theme), [zones, theme]),
    useMemo(() => createTripSource('earlier-line', earlierLine, theme), [earlierLine, theme]),
    useMemo(() => createTripSource('recent-line', recentLine, theme), [recentLine, theme]),
    useMemo(() => createPositionSource(position, theme), [position, theme]),
  ];
  const markers = useMemo(() => zones.map(createZoneLabelMarker), [zones]);

  useEffect(() => {
    if (isFollowing && position) {
      moveCamera({ center: position, zoom: RECORDING_ZOOM });
    }
  }, [isFollowing, position, moveCamera]);

  return (
    <View style={styles.map}>
      <BaseMap
        ref={mapRef}
        accessibilityLabel={t('detail.map')}
        isInteractive
        initialCamera={position ? { center: position, zoom: RECORDING_ZOOM } : OVERVIEW_CAMERA}
        sources={sources}
        markers={markers}
        attributionBottomInset={PANEL_OVERLAP}
        onGestureStart={() => setIsFollowing(false)}
      />
      <View style={styles.followButton}>
        <IconButton
          variant="floating"
          icon={isFollowing ? 'locate' : 'locate-outline'}
          label={t('recording.follow')}
          onPress={() => setIsFollowing(true)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1 },
  followButton: { position: 'absolute', right: spacing.lg, bottom: PANEL_OVERLAP + spacing.lg },
});
