import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DeliveryStatus } from '../../components/states/DeliveryStatus';
import { QueryView } from '../../components/states/QueryView';
import { PRIVACY_ZONE_PIN } from '../../components/traces/appearances';
import { SharingCard } from '../../components/traces/SharingCard';
import { TrimmingBanner } from '../../components/traces/TrimmingBanner';
import { TripAnswerCard } from '../../components/traces/TripAnswerCard';
import { TripExplanationCard } from '../../components/traces/TripExplanationCard';
import { TripFigures } from '../../components/traces/TripFigures';
import { TripMenuButton } from '../../components/traces/TripMenuButton';
import { useTripDetail } from '../../hooks/traces/useTripDetail';
import type { TripDetail } from '../../hooks/traces/useTripDetail';
import { useTripFormatters } from '../../hooks/traces/useTripFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutboxItem } from '../../hooks/useOutbox';
import { joinFacts } from '../../i18n/formatters';
import { getDurationMs } from '../../location/tripTotals';
import type { ScreenProps } from '../../navigation/routeTypes';
import { traceUploadKind } from '../../store/outbox/traceKinds';

function TripContent({ trip: { id, segments, totals, tripAnswer } }: { trip: TripDetail }) {
  const { t } = useTranslation('traces');
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const upload = useOutboxItem(traceUploadKind, id);
  const line = useMemo(() => ({ shared: segments, hidden: [] }), [segments]);

  return (
    <ScrollContent>
      <AppText color="textMuted" align="center">
        {joinFacts(
          formatDate(totals.startedAt, { weekday: 'short' }),
          `${formatTime(totals.startedAt)}–${formatTime(totals.endedAt)}`,
        )}
      </AppText>
      <SurfaceCard>
        <TripFigures distanceM={totals.distanceM} durationMs={getDurationMs(totals)} />
      </SurfaceCard>
      {upload ? segments.length > 0 && <DeliveryStatus item={upload} /> : <TrimmingBanner />}
      {segments.length > 0 ? (
        <SharingCard line={line} totalDistanceM={totals.distanceM} mapHeight={280} />
      ) : (
        <TripExplanationCard
          isDeviceOnly
          title={t('sharing.deviceOnly')}
          message={t('sharing.deviceOnlyMessage')}
        />
      )}
      {tripAnswer && <TripAnswerCard answer={tripAnswer} />}
      {segments.length === 0 && (
        <ListCard
          leading={<IconTile {...PRIVACY_ZONE_PIN} />}
          title={t('zones.title')}
          subtitle={t('detail.zoneHint')}
          onPress={() => navigation.navigate('PrivacyZones')}
        />
      )}
    </ScrollContent>
  );
}

export function TraceDetailScreen({ route }: ScreenProps<'TraceDetail'>) {
  const { t } = useTranslation('traces');
  const { formatTripTitle } = useTripFormatters();
  const query = useTripDetail(route.params.traceId);
  const { currentData } = query;

  return (
    <Screen>
      <ScreenHeader title={currentData ? formatTripTitle(currentData) : t('detail.title')}>
        {currentData && <TripMenuButton trip={currentData} />}
      </ScreenHeader>
      <QueryView query={query}>{trip => <TripContent trip={trip} />}</QueryView>
    </Screen>
  );
}
