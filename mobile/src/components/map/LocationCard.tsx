import type { Position } from '@nabura/domain/geometry';
import { useTranslation } from 'react-i18next';

import { BaseMap } from './BaseMap';
import { STREET_ZOOM } from './mapCameras';
import { MapCard } from './MapCard';
import { MapPin } from './MapPin';
import type { PinAppearance } from './MapPin';

interface LocationCardProps {
  position: Position;
  pin: PinAppearance;
  caption?: string | null;
}

/** A small, fixed map with one pin. */
export function LocationCard({ position: { lat, lng }, pin, caption }: LocationCardProps) {
  const { t } = useTranslation();

  return (
    <MapCard caption={caption}>
      <BaseMap
        key={`${lat},${lng}`}
        accessibilityLabel={t('location.label')}
        isInteractive={false}
        initialCamera={{ center: { lat, lng }, zoom: STREET_ZOOM - 0.5 }}
        sources={[]}
        markers={[{ id: 'pin', position: { lat, lng }, content: <MapPin {...pin} /> }]}
      />
    </MapCard>
  );
}
