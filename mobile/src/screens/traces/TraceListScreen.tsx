import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { Section } from '../../components/common/Section';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { PRIVACY_ZONE_PIN } from '../../components/traces/appearances';
import { MonthFigures } from '../../components/traces/MonthFigures';
import { MonthHeading } from '../../components/traces/MonthHeading';
import { PatternCard } from '../../components/traces/PatternCard';
import { StartButtons } from '../../components/traces/StartButtons';
import { TrimmingBanner } from '../../components/traces/TrimmingBanner';
import { TripCard } from '../../components/traces/TripCard';
import { TripExplanationCard } from '../../components/traces/TripExplanationCard';
import { useTripHistory } from '../../hooks/traces/useTripHistory';
import type { Trip, TripMonth } from '../../store/traces/tripHistory';
import { spacing } from '../../styles/tokens';

type HistoryRow =
  { id: string; type: 'month'; month: TripMonth } | { id: string; type: 'trip'; trip: Trip };

const NO_PAGES = { pages: [], pageParams: [] };

function listRows(month: TripMonth): HistoryRow[] {
  const tripRows = month.trips.map((trip): HistoryRow => ({ id: trip.id, type: 'trip', trip }));
  return [{ id: String(month.startMs), type: 'month', month }, ...tripRows];
}

export function TraceListScreen() {
  const { t } = useTranslation(['traces', 'common']);
  const navigation = useNavigation();
  const { query, months, currentMonth, isMonthComplete } = useTripHistory();
  const rows = useMemo(() => months.flatMap(listRows), [months]);
  const isEmpty = query.currentData !== undefined && rows.length === 0;

  function renderRow({ item }: { item: HistoryRow }) {
    return item.type === 'trip' ? (
      <TripCard trip={item.trip} />
    ) : (
      <MonthHeading month={item.month} isComplete={isMonthComplete(item.month)} />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Traces')}>
        <IconButton
          icon={PRIVACY_ZONE_PIN.icon}
          label={t('zones.title')}
          onPress={() => navigation.navigate('PrivacyZones')}
        />
      </TabHeader>
      <PagedList
        // `rows` already holds the fetched traces, so the query only supplies its state.
        query={{ ...query, currentData: query.currentData && NO_PAGES }}
        leadingItems={rows}
        getItemType={row => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <StartButtons />
            <TrimmingBanner />
            {!isEmpty && (
              <>
                <MonthFigures month={currentMonth} isComplete={isMonthComplete(currentMonth)} />
                <PatternCard />
                <Section title={t('history.title')} />
              </>
            )}
          </View>
        }
        emptyView={
          <View style={styles.emptyView}>
            <TripExplanationCard
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
            <PatternCard />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  emptyView: { gap: spacing.md },
});
