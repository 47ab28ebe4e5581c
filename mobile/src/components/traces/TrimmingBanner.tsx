import { useTranslation } from 'react-i18next';

import { usePrivacyZones } from '../../hooks/traces/usePrivacyZones';
import { Banner } from '../common/Banner';

/** Shown for as long as the server may still hold points inside a zone. */
export function TrimmingBanner() {
  const { t } = useTranslation('traces');

  if (!usePrivacyZones().some(zone => zone.backlog)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cut-outline"
      title={t('zones.trimmingTitle')}
      message={t('zones.trimmingMessage')}
    />
  );
}
