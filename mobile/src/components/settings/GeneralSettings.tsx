import { NOTIFICATION_CATEGORIES, THEME_PREFERENCES } from '@nabura/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, useUpdatePreferences } from '../../hooks/useCurrentUser';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useLanguage } from '../../hooks/useFormatters';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../../i18n/languages';
import { IconRow } from '../common/IconRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { useToast } from '../common/ToastProvider';
import { SegmentedControl } from '../forms/SegmentedControl';
import { useSheets } from '../sheets/SheetProvider';

export function GeneralSettings() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { showOptions } = useSheets();
  const { showError } = useToast();
  const currentLanguage = useLanguage();
  const currentTheme = useDeviceSettings().theme;
  const mutedCount = useCurrentUser().mutedNotificationCategories.length;
  const updatePreferences = useUpdatePreferences();

  function openLanguageOptions() {
    showOptions({
      title: t('common:language'),
      options: LANGUAGE_OPTIONS,
      value: currentLanguage,
      onChange: language => updatePreferences({ language }).catch(showError),
    });
  }

  return (
    <Section title={t('sections.general')}>
      <RowGroup>
        <IconRow
          icon="globe-outline"
          title={t('common:language')}
          subtitle={LANGUAGE_NAMES[currentLanguage]}
          onPress={openLanguageOptions}
        />
        <IconRow
          icon="notifications-outline"
          title={t('notifications.title')}
          subtitle={t('notifications.enabledCount', {
            value: NOTIFICATION_CATEGORIES.length - mutedCount,
            total: NOTIFICATION_CATEGORIES.length,
          })}
          onPress={() => navigation.navigate('NotificationPreferences')}
        />
        <>
          <IconRow
            icon="contrast-outline"
            title={t('theme.label')}
            subtitle={t('theme.description')}
          />
          <SegmentedControl
            label={t('theme.label')}
            options={THEME_PREFERENCES.map(value => ({ value, label: t(`theme.${value}`) }))}
            value={currentTheme}
            onChange={theme => updatePreferences({ theme }).catch(showError)}
          />
        </>
      </RowGroup>
    </Section>
  );
}
