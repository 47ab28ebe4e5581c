import { NOTIFICATION_CATEGORIES } from '@nabura/domain/users';
import type { NotificationCategory } from '@nabura/domain/users';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { useToast } from '../../components/common/ToastProvider';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { useCurrentUser, useUpdatePreferences } from '../../hooks/useCurrentUser';

const LOCAL_CATEGORIES: NotificationCategory[] = ['reminders', 'zoneAlerts'];
const IN_APP_CATEGORIES = NOTIFICATION_CATEGORIES.filter(
  category => !LOCAL_CATEGORIES.includes(category),
);

export function NotificationPreferencesScreen() {
  const { t } = useTranslation('settings');
  const { showError } = useToast();
  const mutedCategories = useCurrentUser().mutedNotificationCategories;
  const updatePreferences = useUpdatePreferences();

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean) {
    const otherCategories = mutedCategories.filter(mutedCategory => mutedCategory !== category);
    const mutedNotificationCategories = isEnabled
      ? otherCategories
      : [...otherCategories, category];

    updatePreferences({ mutedNotificationCategories }).catch(showError);
  }

  function renderSwitch(category: NotificationCategory) {
    return (
      <SwitchRow
        key={category}
        label={t(`notifications.${category}.label`)}
        description={t(`notifications.${category}.description`)}
        value={!mutedCategories.includes(category)}
        onChange={isEnabled => setCategoryEnabled(category, isEnabled)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <ScrollContent>
        <Section title={t('notifications.inApp')}>
          <RowGroup>{IN_APP_CATEGORIES.map(renderSwitch)}</RowGroup>
          <AppText variant="secondary" color="textMuted">
            {t('notifications.moderationNote')}
          </AppText>
        </Section>
        <Section title={t('notifications.local')}>
          <RowGroup>{LOCAL_CATEGORIES.map(renderSwitch)}</RowGroup>
          <NotificationPermissionBanner />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
