import type { Position } from '@nabura/domain/geometry';
import { useTranslation } from 'react-i18next';

import { BaseMap } from './BaseMap';
import { STREET_ZOOM } from './mapCameras';
import { MapPin } from './MapPin';
import type { PinAppearance } from './MapPin';

export interface PinMapProps {
  position: Position;
  pin: PinAppearance;
}

/** A fixed map with one pin. It fills its parent. */
export function PinMap({ position: { lat, lng }, pin }: PinMapProps) {
  const { t } = useTranslation();

  return (
    <BaseMap
      key={`${lat},${lng}`}
      accessibilityLabel={t('location.label')}
      isInteractive={false}
      initialCamera={{ center: { lat, lng }, zoom: STREET_ZOOM }}
      sources={[]}
      markers={[{ id: 'pin', position: { lat, lng }, content: <MapPin {...pin} /> }]}
    />
  );
}
