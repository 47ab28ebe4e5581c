import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

export function ProfileScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('tabs.Profile')} />
    </Screen>
  );
}
