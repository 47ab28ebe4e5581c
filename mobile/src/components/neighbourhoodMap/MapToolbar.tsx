import { CONTRIBUTION_TYPES } from '@nabura/domain/contributions';
import type { ContributionType } from '@nabura/domain/contributions';
import type { Zone } from '@nabura/domain/zones';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useJoinedProjects } from '../../hooks/useJoinedProjects';
import { spacing } from '../../styles/tokens';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { TypeFilter } from '../contributions/TypeFilter';
import type { MenuAction } from '../sheets/MenuSheet';
import { useSheets } from '../sheets/SheetProvider';
import { OfflineBanner } from '../states/OfflineBanner';

interface MapToolbarProps {
  type: ContributionType | null;
  onTypeChange: (type: ContributionType | null) => void;
  areZonesVisible: boolean;
  onZoneVisibilityChange: (isVisible: boolean) => void;
  onZoneSelect: (zone: Zone) => void;
  /** Present when the pins could not be loaded. */
  onRetry?: () => void;
}

export function MapToolbar(props: MapToolbarProps) {
  const { type, onTypeChange, areZonesVisible, onZoneVisibilityChange, onZoneSelect, onRetry } =
    props;
  const { t } = useTranslation(['map', 'common']);
  const { showMenu } = useSheets();
  const joinedProjects = useJoinedProjects() ?? [];
  const isOnline = useIsOnline();
  const { top } = useSafeAreaInsets();

  function openZoneMenu() {
    const visibilityAction: MenuAction = {
      icon: areZonesVisible ? 'eye-off-outline' : 'eye-outline',
      label: t(areZonesVisible ? 'zones.hide' : 'zones.show'),
      onPress: () => onZoneVisibilityChange(!areZonesVisible),
    };
    const projectActions = joinedProjects.map(({ title, zone }): MenuAction => ({
      icon: 'scan-outline',
      label: title,
      description: t('zones.goTo'),
      onPress: () => onZoneSelect(zone),
    }));
    showMenu({ title: t('zones.title'), actions: [...projectActions, visibilityAction] });
  }

  return (
    <View style={[styles.toolbar, { top }]}>
      <OfflineBanner />
      <TypeFilter isFloating types={CONTRIBUTION_TYPES} value={type} onChange={onTypeChange} />
      {isOnline && onRetry && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t('loadError')}
          action={{ label: t('common:actions.tryAgain'), onPress: onRetry }}
          style={styles.banner}
        />
      )}
      <View style={styles.zoneButton}>
        <IconButton
          variant="floating"
          icon="layers-outline"
          label={t('zones.title')}
          onPress={openZoneMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  banner: { marginHorizontal: spacing.lg },
  zoneButton: { alignSelf: 'flex-end', marginTop: spacing.sm, marginRight: spacing.lg },
});
