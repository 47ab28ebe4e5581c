import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { createZoneOffset, privacyZoneInputSchema } from '../../location/privacyZones';
import type { PrivacyZoneInput } from '../../location/privacyZones';
import { usePosition } from '../useLocation';
import { useSchemaResolver } from '../useSchemaResolver';
import { usePrivacyZones } from './usePrivacyZones';

const DEFAULT_RADIUS_M = 200;

/** Returns the form of the zone `zoneId`, or of a new zone, with the fields it cannot change. */
export function usePrivacyZoneForm(zoneId: string | undefined) {
  const { t } = useTranslation('traces');
  const { random } = usePlatform();
  const position = usePosition();
  const zones = usePrivacyZones();

  const [{ id, offset, label, center, radiusM }] = useState(
    () =>
      zones.find(zone => zone.id === zoneId) ?? {
        id: random.createUuid(),
        offset: createZoneOffset(random),
        label: zones.length === 0 ? t('zones.defaultLabel') : '',
        center: position ?? undefined,
        radiusM: DEFAULT_RADIUS_M,
      },
  );

  const form = useForm<PrivacyZoneInput>({
    resolver: useSchemaResolver(privacyZoneInputSchema, { center: t('zones.centerRequired') }),
    defaultValues: { label, center, radiusM },
  });
  return { id, offset, form };
}
