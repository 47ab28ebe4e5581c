import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

export function ProjectListScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('tabs.Projects')} />
    </Screen>
  );
}
