import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTripFormatters } from '../../hooks/traces/useTripFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutboxItem } from '../../hooks/useOutbox';
import { joinFacts } from '../../i18n/formatters';
import { getDurationMs } from '../../location/tripTotals';
import { traceUploadKind } from '../../store/outbox/traceKinds';
import type { Trip } from '../../store/traces/tripHistory';
import { spacing } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { OutlineTile } from '../common/OutlineTile';
import { SurfaceCard } from '../common/SurfaceCard';
import { DeliveryStatus } from '../states/DeliveryStatus';
import { PRIVACY_ZONE_PIN } from './appearances';
import { FeelingFace } from './FeelingFace';

const NEUTRAL_FEELING = 3;
const TILE_SIZE = 56;

export function TripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation('traces');
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { formatDuration, formatTripDay, formatTripTitle } = useTripFormatters();
  const upload = useOutboxItem(traceUploadKind, trip.id);
  const { totals, isDeviceOnly } = trip;
  const feeling = trip.tripAnswer?.feeling;

  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        title={formatTripTitle(trip)}
        subtitle={joinFacts(
          formatTripDay(totals.startedAt),
          formatDistance(totals.distanceM),
          formatDuration(getDurationMs(totals)),
        )}
        leading={
          isDeviceOnly ? (
            <IconTile icon={PRIVACY_ZONE_PIN.icon} tone="neutral" size={TILE_SIZE} />
          ) : (
            <OutlineTile lines={trip.outline} width={TILE_SIZE} height={TILE_SIZE} />
          )
        }
        trailing={
          feeling && (
            // A flattened view would lose its label.
            <View collapsable={false} role="img" aria-label={t(`feelings.${feeling}`)}>
              <FeelingFace
                feeling={feeling}
                size={26}
                color={feeling > NEUTRAL_FEELING ? 'link' : 'textMuted'}
              />
            </View>
          )
        }
        onPress={() => navigation.navigate('TraceDetail', { traceId: trip.id })}
      />
      {isDeviceOnly && (
        <Badge tone="neutral" icon="phone-portrait-outline" label={t('sharing.deviceOnly')} />
      )}
      {upload && !isDeviceOnly && <DeliveryStatus item={upload} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingLeft: spacing.md },
});
