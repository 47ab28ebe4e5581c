import { getZoneBoundingBox } from '@nabura/domain/zones';
import type { Zone } from '@nabura/domain/zones';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapInsets } from '../../platform/maps';
import { useTheme } from '../../styles/theme';
import { BaseMap } from '../map/BaseMap';
import { createZoneSource } from '../map/mapSources';

/** A fixed map that shows the whole zone. It fills its parent. */
export function ZoneMap({ zone, padding }: { zone: Zone; padding: MapInsets }) {
  const { t } = useTranslation('projects');
  const theme = useTheme();
  const bounds = useMemo(() => getZoneBoundingBox(zone), [zone]);
  const sources = useMemo(() => [createZoneSource([zone], theme)], [zone, theme]);

  return (
    <BaseMap
      key={bounds.join()}
      accessibilityLabel={t('zone.title')}
      isInteractive={false}
      initialCamera={{ bounds, padding }}
      sources={sources}
    />
  );
}
