import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Banner } from '../common/Banner';

/** Shown while the user has reminders switched on but the system does not allow them. */
export function NotificationPermissionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('notifications');
  const { permission, canRequest, requestPermission } = useNotificationPermission();
  const isMuted = useCurrentUser().mutedNotificationCategories.includes('reminders');
  const [allowNotifications] = useAsyncAction(requestPermission);

  if (permission === 'granted' || isMuted || !canRequest) {
    return null;
  }

  return (
    <Banner
      tone="neutral"
      icon="notifications-off-outline"
      title={t('permission.title')}
      message={t('permission.message')}
      action={{ label: t('permission.action'), onPress: allowNotifications }}
      style={style}
    />
  );
}
