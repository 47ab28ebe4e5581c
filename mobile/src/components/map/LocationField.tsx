import type { Position } from '@nabura/domain/geometry';
import type { Zone } from '@nabura/domain/zones';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocateDevice, usePosition } from '../../hooks/useLocation';
import { useMapCamera } from '../../hooks/useMapCamera';
import type { LocationSample } from '../../platform/location';
import type { MapCamera, MapSource } from '../../platform/maps';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { Field } from '../forms/Field';
import { BaseMap } from './BaseMap';
import { createZoneCamera, OVERVIEW_CAMERA, STREET_ZOOM } from './mapCameras';
import { MapCard } from './MapCard';
import { MapPin } from './MapPin';
import type { PinAppearance } from './MapPin';
import { createZoneSource } from './mapSources';

interface LocationFieldProps {
  value: Position | null;
  /** `sample` is present when the position comes from the device. */
  onChange: (position: Position, sample?: LocationSample) => void;
  pin: PinAppearance;
  /** Drawn on the map, and shown whole while there is no pin. */
  zone?: Zone;
  /** Drawn above `zone`. */
  overlay?: MapSource;
  /** The zoom level at which the pin is shown. */
  pinZoom?: number;
  /** Keeps the pin in view while the device moves it. */
  isFollowingPin?: boolean;
  height?: number;
  annotation?: string;
  error?: string;
}

/** A map on which the user drags a pin, taps to place it, or uses the device's position. */
export function LocationField({
  value,
  onChange,
  pin,
  zone,
  overlay,
  pinZoom = STREET_ZOOM,
  isFollowingPin = false,
  height = 200,
  annotation,
  error,
}: LocationFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const devicePosition = usePosition();
  const { locateDevice, isLocating } = useLocateDevice();
  const { mapRef, moveCamera } = useMapCamera();
  const zoneSource = useMemo(() => createZoneSource(zone ? [zone] : [], theme), [zone, theme]);

  function selectCamera(): MapCamera {
    if (value) {
      return { center: value, zoom: pinZoom };
    }
    if (zone) {
      return createZoneCamera(zone);
    }
    return devicePosition ? { center: devicePosition, zoom: pinZoom } : OVERVIEW_CAMERA;
  }

  // Zoom in on the first pin, and follow the zone until there is one.
  const resetCamera = useEffectEvent(() => moveCamera(selectCamera()));
  const pinSubject = isFollowingPin ? `${value?.lat},${value?.lng}` : 'pin';
  const cameraSubject = value ? pinSubject : zone;
  useEffect(() => {
    resetCamera();
  }, [cameraSubject, pinZoom]);

  const [placePinAtDevice] = useAsyncAction(async () => {
    const sample = await locateDevice();
    if (sample) {
      onChange({ lat: sample.lat, lng: sample.lng }, sample);
      moveCamera({ center: sample, zoom: pinZoom });
    }
  });

  const marker = value && {
    id: `pin-${pin.icon}`,
    position: value,
    content: <MapPin {...pin} />,
    onDragEnd: onChange,
  };

  return (
    <Field label={t('location.label')} annotation={annotation} error={error}>
      <MapCard height={height} caption={t(value ? 'location.adjustPin' : 'location.placePin')}>
        <BaseMap
          ref={mapRef}
          accessibilityLabel={t('location.label')}
          isInteractive
          initialCamera={selectCamera()}
          sources={overlay ? [zoneSource, overlay] : [zoneSource]}
          markers={marker ? [marker] : []}
          onPress={onChange}
        />
        <View style={styles.locateButton}>
          <IconButton
            variant="floating"
            icon="locate-outline"
            label={t('location.locate')}
            isLoading={isLocating}
            onPress={placePinAtDevice}
          />
        </View>
      </MapCard>
    </Field>
  );
}

const styles = StyleSheet.create({
  locateButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
