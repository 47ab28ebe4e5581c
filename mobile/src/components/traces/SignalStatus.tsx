import type { TraceMode } from '@nabura/domain/traces';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SignalState } from '../../location/signalState';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { LocationPermissionBanner } from './LocationPermissionBanner';

const BANNER_APPEARANCES = {
  searching: { icon: 'locate-outline', tone: 'brand' },
  weak: { icon: 'cellular-outline', tone: 'warning' },
  approximate: { icon: 'scan-outline', tone: 'danger' },
  disabled: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

export function SignalStatus({ signal, mode }: { signal: SignalState; mode: TraceMode }) {
  const { t } = useTranslation(['traces', 'common']);
  const styles = useStyles();
  const { system } = usePlatform();
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: system.openAppSettings,
  };

  function getTitle(): string {
    if (signal === 'good') {
      return t(`recording.${mode}`);
    }
    return signal === 'denied' ? t('common:location.allow') : t(`signal.${signal}.title`);
  }

  const title = getTitle();
  useAnnouncement(title);

  if (signal === 'good') {
    return (
      <View style={styles.status}>
        <View style={styles.indicator} />
        <AppText role="heading" variant="bodyStrong" style={styles.label}>
          {title}
        </AppText>
      </View>
    );
  }
  if (signal === 'denied') {
    return <LocationPermissionBanner action={settingsAction} />;
  }
  return (
    <Banner
      {...BANNER_APPEARANCES[signal]}
      title={title}
      message={t(`signal.${signal}.message`)}
      action={signal === 'approximate' ? settingsAction : undefined}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  indicator: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
