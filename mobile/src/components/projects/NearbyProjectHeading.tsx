import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnsureLocationPermission, useLocationState } from '../../hooks/useLocation';
import { Banner } from '../common/Banner';
import { Section } from '../common/Section';

/** Without a position, the list below it holds the newest projects at any distance. */
export function NearbyProjectHeading() {
  const { t } = useTranslation(['projects', 'common']);
  const { permission, position } = useLocationState();
  const [requestPermission] = useAsyncAction(useEnsureLocationPermission());

  return (
    <Section title={t(position ? 'list.nearby' : 'list.discover')}>
      {permission !== 'granted' && (
        <Banner
          icon="navigate-outline"
          title={t('list.locationTitle')}
          message={t('list.locationMessage')}
          action={{ label: t('common:actions.allowLocation'), onPress: requestPermission }}
        />
      )}
    </Section>
  );
}
