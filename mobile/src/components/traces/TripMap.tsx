import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrivacyZones } from '../../hooks/traces/usePrivacyZones';
import type { TripLine } from '../../location/liveLine';
import { useTheme } from '../../styles/theme';
import { BaseMap } from '../map/BaseMap';
import { createPrivacyZoneSource, createSourceCamera, createTripSource } from './tripSources';

/** A whole trip with the user's privacy zones. It fills its parent. */
export function TripMap({ line }: { line: TripLine }) {
  const { t } = useTranslation('traces');
  const theme = useTheme();
  const zones = usePrivacyZones();
  const zoneSource = useMemo(() => createPrivacyZoneSource(zones, theme), [zones, theme]);
  const tripSource = useMemo(() => createTripSource('trip', line, theme), [line, theme]);
  const camera = useMemo(() => createSourceCamera(tripSource), [tripSource]);

  return (
    <BaseMap
      accessibilityLabel={t('detail.map')}
      isInteractive
      initialCamera={camera}
      sources={[zoneSource, tripSource]}
    />
  );
}
