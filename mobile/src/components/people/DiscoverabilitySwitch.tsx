import { useTranslation } from 'react-i18next';

import { useCurrentUser, useUpdatePreferences } from '../../hooks/useCurrentUser';
import { useToast } from '../common/ToastProvider';
import { SwitchRow } from '../forms/SwitchRow';

/** A row without a card. */
export function DiscoverabilitySwitch() {
  const { t } = useTranslation('people');
  const { showError } = useToast();
  const user = useCurrentUser();
  const updatePreferences = useUpdatePreferences();

  return (
    <SwitchRow
      label={t('discoverability.label')}
      description={t('discoverability.description')}
      value={user.isDiscoverable}
      onChange={isDiscoverable => updatePreferences({ isDiscoverable }).catch(showError)}
    />
  );
}
