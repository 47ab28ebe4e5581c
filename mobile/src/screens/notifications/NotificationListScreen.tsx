import type { Notification } from '@nabura/domain/notifications';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Section } from '../../components/common/Section';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { EmptyView } from '../../components/states/EmptyView';
import { useReadMarker } from '../../hooks/notifications/useReadMarker';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useListNotificationsInfiniteQuery } from '../../store/notificationsApi';
import { listPagedItems } from '../../store/paging';
import { spacing } from '../../styles/tokens';

export function NotificationListScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const query = useListNotificationsInfiniteQuery();
  const newCount = useReadMarker(listPagedItems(query.currentData));

  function renderNotification({ item, index }: { item: Notification; index: number }) {
    const isNew = index < newCount;
    const card = <NotificationCard notification={item} isNew={isNew} />;
    const startsSection = newCount > 0 && (index === 0 || index === newCount);
    if (!startsSection) {
      return card;
    }

    return <Section title={t(isNew ? 'sections.unread' : 'sections.read')}>{card}</Section>;
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <PagedList
        query={query}
        renderItem={renderNotification}
        ListHeaderComponent={<NotificationPermissionBanner style={styles.banner} />}
        ListHeaderComponentStyle={null}
        emptyView={
          <EmptyView
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
