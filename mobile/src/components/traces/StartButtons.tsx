import { TRACE_MODES } from '@nabura/domain/traces';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStartRecording } from '../../hooks/traces/useStartRecording';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnsureLocationPermission, useLocationState } from '../../hooks/useLocation';
import { spacing } from '../../styles/tokens';
import { PillButton } from '../common/PillButton';
import { MODE_ICONS } from './appearances';
import { LocationPermissionBanner } from './LocationPermissionBanner';

export function StartButtons() {
  const { t } = useTranslation(['traces', 'common']);
  const startRecording = useStartRecording();
  const [requestPermission] = useAsyncAction(useEnsureLocationPermission());
  const { permission } = useLocationState();
  const isRefused = permission === 'denied' || permission === 'blocked';

  return (
    <View style={styles.section}>
      <View style={styles.buttons}>
        {TRACE_MODES.map(mode => (
          <PillButton
            key={mode}
            icon={MODE_ICONS[mode]}
            label={t(`start.${mode}`)}
            isDisabled={isRefused}
            onPress={() => startRecording(mode)}
            style={styles.button}
          />
        ))}
      </View>
      {isRefused && (
        <LocationPermissionBanner
          action={{ label: t('common:actions.allowLocation'), onPress: requestPermission }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.sm },
});
