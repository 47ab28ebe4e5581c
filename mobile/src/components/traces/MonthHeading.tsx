import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTripFormatters } from '../../hooks/traces/useTripFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import type { TripMonth } from '../../store/traces/tripHistory';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

/** The totals appear once all of the month's trips have loaded. */
export function MonthHeading({ month, isComplete }: { month: TripMonth; isComplete: boolean }) {
  const { t } = useTranslation('traces');
  const { formatDistance, formatInstant } = useFormatters();
  const { formatDuration } = useTripFormatters();

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" style={styles.month}>
        {formatInstant(month.startMs, { month: 'long', year: 'numeric' })}
      </AppText>
      {isComplete && (
        <AppText variant="secondary" color="textMuted">
          {joinFacts(
            t('history.tripCount', { count: month.trips.length }),
            formatDistance(month.distanceM),
            formatDuration(month.durationMs),
          )}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  month: { textTransform: 'capitalize' },
});
