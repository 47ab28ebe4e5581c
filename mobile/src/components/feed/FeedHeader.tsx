import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { TabHeader } from '../layout/TabHeader';
import { NotificationButton } from '../notifications/NotificationButton';

export function FeedHeader() {
  const { t } = useTranslation(['feed', 'search']);
  const navigation = useNavigation();

  return (
    <TabHeader title={t('title')}>
      <IconButton
        icon="search-outline"
        label={t('search:title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="calendar-outline"
        label={t('upcomingEvents')}
        onPress={() => navigation.navigate('EventList')}
      />
      <NotificationButton />
    </TabHeader>
  );
}
