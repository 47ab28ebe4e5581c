import type { Position } from '@nabura/domain/geometry';
import { useMemo } from 'react';

import { MAX_ZONE_OFFSET_M } from '../../location/privacyZones';
import type { ZoneOffset } from '../../location/privacyZones';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { LocationField } from '../map/LocationField';
import { PRIVACY_ZONE_PIN } from './appearances';
import { convertToPointsAtZoomZero } from './mapScale';
import { createPrivacyZoneSource } from './tripSources';

const MAP_HEIGHT = 220;

interface ZoneCenterFieldProps {
  center: Position | null;
  radiusM: number;
  offset: ZoneOffset;
  error?: string;
  onChange: (center: Position) => void;
}

/** Returns the zoom level at which the trimming circle fits, whatever its offset. */
function calculateZoom(center: Position, radiusM: number): number {
  const extentM = 2 * (radiusM + 2 * MAX_ZONE_OFFSET_M);
  return Math.log2((MAP_HEIGHT - spacing.sm) / convertToPointsAtZoomZero(extentM, center.lat));
}

export function ZoneCenterField({
  center,
  radiusM,
  offset,
  error,
  onChange,
}: ZoneCenterFieldProps) {
  const theme = useTheme();
  const overlay = useMemo(
    () => createPrivacyZoneSource(center ? [{ center, radiusM, offset }] : [], theme),
    [center, radiusM, offset, theme],
  );

  return (
    <LocationField
      value={center}
      onChange={position => onChange(position)}
      pin={PRIVACY_ZONE_PIN}
      overlay={overlay}
      pinZoom={center ? calculateZoom(center, radiusM) : undefined}
      height={MAP_HEIGHT}
      error={error}
    />
  );
}
