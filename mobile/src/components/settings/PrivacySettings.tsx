import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import type { DeviceSettings } from '../../offline/deviceSettings';
import { IconRow } from '../common/IconRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { useToast } from '../common/ToastProvider';
import { SwitchRow } from '../forms/SwitchRow';
import { DiscoverabilitySwitch } from '../people/DiscoverabilitySwitch';

export function PrivacySettings() {
  const { t } = useTranslation(['settings', 'moderation', 'onboarding']);
  const navigation = useNavigation();
  const { deviceSettings } = useSession();
  const { showError } = useToast();
  const settings = useDeviceSettings();

  function updateConsent(changes: Partial<DeviceSettings>) {
    deviceSettings.updateSettings(changes).catch(showError);
  }

  return (
    <Section title={t('sections.privacy')}>
      <RowGroup>
        <IconRow
          icon="shield-checkmark-outline"
          title={t('privacyZones.label')}
          subtitle={t('privacyZones.description')}
          onPress={() => navigation.navigate('PrivacyZones')}
        />
        <IconRow
          icon="ban-outline"
          title={t('moderation:block.title')}
          subtitle={t('moderation:block.description')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </RowGroup>
      <RowGroup>
        <DiscoverabilitySwitch />
        <SwitchRow
          label={t('onboarding:profile.crashReports')}
          description={t('onboarding:profile.crashReportsHint')}
          value={settings.isCrashReportingEnabled}
          onChange={isCrashReportingEnabled => updateConsent({ isCrashReportingEnabled })}
        />
        <SwitchRow
          label={t('mapTelemetry.label')}
          description={t('mapTelemetry.description')}
          value={settings.isMapTelemetryEnabled}
          onChange={isMapTelemetryEnabled => updateConsent({ isMapTelemetryEnabled })}
        />
      </RowGroup>
    </Section>
  );
}
