import { measureZoneAreaM2 } from '@nabura/domain/zones';
import type { Zone } from '@nabura/domain/zones';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../useFormatters';

const HECTARE_M2 = 10_000;
const SQUARE_KILOMETER_M2 = 1_000_000;

export function useZoneAreaText(zone: Zone): string {
  const { t } = useTranslation('projects');
  const { formatNumber } = useFormatters();
  const areaM2 = useMemo(() => measureZoneAreaM2(zone), [zone]);

  return areaM2 < SQUARE_KILOMETER_M2
    ? t('zone.hectares', { value: formatNumber(areaM2 / HECTARE_M2, 1) })
    : t('zone.squareKilometers', { value: formatNumber(areaM2 / SQUARE_KILOMETER_M2, 1) });
}
