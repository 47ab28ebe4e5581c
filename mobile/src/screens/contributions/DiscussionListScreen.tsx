import { useTranslation } from 'react-i18next';

import { ContributionList } from '../../components/contributions/ContributionList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyView } from '../../components/states/EmptyView';
import type { ScreenProps } from '../../navigation/routeTypes';

export function DiscussionListScreen({ navigation }: ScreenProps<'DiscussionList'>) {
  const { t } = useTranslation('contributions');

  const emptyView = (
    <EmptyView
      icon="chatbubbles-outline"
      title={t('discussions.emptyTitle')}
      message={t('discussions.emptyMessage')}
      action={{
        label: t('discussions.openFeed'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
      }}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('discussions.title')} />
      <ContributionList path="/me/discussions" emptyView={emptyView} />
    </Screen>
  );
}
