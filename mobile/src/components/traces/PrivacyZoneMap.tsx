import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapCamera } from '../../hooks/useMapCamera';
import type { PrivacyZone } from '../../location/privacyZones';
import { useTheme } from '../../styles/theme';
import { BaseMap } from '../map/BaseMap';
import { MapCard } from '../map/MapCard';
import { createZoneLabelMarker } from './PrivacyZoneLabel';
import { createPrivacyZoneSource, createSourceCamera } from './tripSources';

/** Shows all of `zones`, of which there must be at least one. */
export function PrivacyZoneMap({ zones }: { zones: PrivacyZone[] }) {
  const { t } = useTranslation('traces');
  const theme = useTheme();
  const { mapRef, moveCamera } = useMapCamera();
  const source = useMemo(() => createPrivacyZoneSource(zones, theme), [zones, theme]);

  useEffect(() => {
    moveCamera(createSourceCamera(source));
  }, [source, moveCamera]);

  return (
    <MapCard height={260}>
      <BaseMap
        ref={mapRef}
        accessibilityLabel={t('zones.map')}
        isInteractive
        initialCamera={createSourceCamera(source)}
        sources={[source]}
        markers={zones.map(createZoneLabelMarker)}
      />
    </MapCard>
  );
}
