import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';
import type { LabelledAction } from '../common/TextLink';

export function LocationPermissionBanner({ action }: { action: LabelledAction }) {
  const { t } = useTranslation(['traces', 'common']);

  return (
    <Banner
      tone="warning"
      icon="navigate-outline"
      title={t('common:location.allow')}
      message={t('start.permissionMessage')}
      action={action}
    />
  );
}
