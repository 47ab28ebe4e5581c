import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutboxItem } from '../../hooks/useOutbox';
import { useGetUnreadCountQuery } from '../../store/notificationsApi';
import { READ_MARKER_ITEM_ID, readMarkerKind } from '../../store/outbox/activityKinds';
import { IconButton } from '../common/IconButton';

/** Opens Updates, and shows how many are unread. */
export function NotificationButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { data, refetch } = useGetUnreadCountQuery();
  const unsentReadMarker = useOutboxItem(readMarkerKind, READ_MARKER_ITEM_ID);
  const unreadCount = data && !unsentReadMarker ? data.unreadCount : 0;

  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t('buttonLabel', { count: unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
