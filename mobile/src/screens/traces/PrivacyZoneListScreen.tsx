import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { PillButton } from '../../components/common/PillButton';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyView } from '../../components/states/EmptyView';
import { PRIVACY_ZONE_PIN } from '../../components/traces/appearances';
import { DeviceOnlyBanner } from '../../components/traces/DeviceOnlyBanner';
import { PrivacyZoneMap } from '../../components/traces/PrivacyZoneMap';
import { TrimmingBanner } from '../../components/traces/TrimmingBanner';
import { usePrivacyZones } from '../../hooks/traces/usePrivacyZones';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routeTypes';

export function PrivacyZoneListScreen({ navigation }: ScreenProps<'PrivacyZones'>) {
  const { t } = useTranslation('traces');
  const { formatDistance } = useFormatters();
  const zones = usePrivacyZones();
  const sortedZones = [...zones].sort((first, second) => first.label.localeCompare(second.label));
  const addAction = {
    label: t('zones.add'),
    onPress: () => navigation.navigate('PrivacyZoneForm'),
  };

  return (
    <Screen>
      <ScreenHeader hasOfflineBanner={false} title={t('zones.title')} />
      {zones.length === 0 ? (
        <ScrollContent>
          <EmptyView
            {...PRIVACY_ZONE_PIN}
            title={t('start.offerTitle')}
            message={t('start.offerMessage')}
            action={addAction}
          />
        </ScrollContent>
      ) : (
        <>
          <ScrollContent>
            <TrimmingBanner />
            <PrivacyZoneMap zones={zones} />
            {sortedZones.map(zone => (
              <ListCard
                key={zone.id}
                title={zone.label}
                subtitle={t('zones.radiusValue', { distance: formatDistance(zone.radiusM) })}
                leading={<IconTile {...PRIVACY_ZONE_PIN} />}
                onPress={() => navigation.navigate('PrivacyZoneForm', { zoneId: zone.id })}
              />
            ))}
            <DeviceOnlyBanner message={t('zones.deviceMessage')} />
          </ScrollContent>
          <Footer>
            <PillButton icon="add" {...addAction} />
          </Footer>
        </>
      )}
    </Screen>
  );
}
