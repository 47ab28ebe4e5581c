import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnsureLocationPermission } from '../../hooks/useLocation';
import { Banner } from '../common/Banner';

export function LocationPrompt() {
  const { t } = useTranslation(['projects', 'common']);
  const [requestPermission] = useAsyncAction(useEnsureLocationPermission());

  return (
    <Banner
      icon="navigate-outline"
      title={t('list.locationTitle')}
      message={t('list.locationMessage')}
      action={{ label: t('common:location.allow'), onPress: requestPermission }}
    />
  );
}
