import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

export function FeedScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('tabs.Feed')} />
    </Screen>
  );
}
