import type { Position } from '@nabura/domain/geometry';
import { useTranslation } from 'react-i18next';

import { useIsInsidePrivacyZone } from '../../hooks/traces/useIsInsidePrivacyZone';
import { Banner } from '../common/Banner';

/** Warns when the pin at `position` lies in one of the user's privacy zones. */
export function PrivacyZoneBanner({ position }: { position: Position | null }) {
  const { t } = useTranslation('questionnaires');

  if (!useIsInsidePrivacyZone(position)) {
    return null;
  }
  return <Banner tone="warning" icon="shield-outline" title={t('form.privacyZone')} />;
}
