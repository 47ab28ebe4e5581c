import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTripFormatters } from '../../hooks/traces/useTripFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { getDurationMs } from '../../location/tripTotals';
import type { TripTotals } from '../../location/tripTotals';
import { EmptyView } from '../states/EmptyView';

/** Explains why a recording was not saved. `totals` is null when it has no point. */
export function DiscardedTripView({ totals }: { totals: TripTotals | null }) {
  const { t } = useTranslation(['traces', 'common']);
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { formatDuration } = useTripFormatters();

  // `formatDistance` would round 97 m up to the minimum that it missed.
  const message = totals
    ? t('tooShort.message', {
        distance: t('common:units.meters', { value: formatNumber(totals.distanceM) }),
        duration: formatDuration(getDurationMs(totals)),
      })
    : t('tooShort.noFixMessage');

  return (
    <EmptyView
      icon={totals ? 'stopwatch-outline' : 'locate-outline'}
      tone="warning"
      title={t(totals ? 'tooShort.title' : 'tooShort.noFixTitle')}
      message={message}
      action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
    />
  );
}
