import { TRACE_MODES } from '@nabura/domain/traces';
import type { TraceMode } from '@nabura/domain/traces';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/common/ChipGroup';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { BaseMap } from '../../components/map/BaseMap';
import { MODE_ICONS } from '../../components/traces/appearances';
import { MapPanel, PANEL_OVERLAP } from '../../components/traces/MapPanel';
import { PatternExportButton } from '../../components/traces/PatternExportButton';
import {
  createFeelingSource,
  createHeatSource,
  createOwnTripSource,
  PATTERN_VIEWS,
} from '../../components/traces/patternSources';
import type { PatternView } from '../../components/traces/patternSources';
import { PatternSummary } from '../../components/traces/PatternSummary';
import { usePatternMap } from '../../hooks/traces/usePatternMap';
import { NO_CELLS, usePatterns } from '../../hooks/traces/usePatterns';
import { useTripHistory } from '../../hooks/traces/useTripHistory';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetProjectQuery } from '../../store/projectsApi';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

export function PatternsScreen({ route }: ScreenProps<'Patterns'>) {
  const { t } = useTranslation(['traces', 'common']);
  const theme = useTheme();
  const [mode, setMode] = useState<TraceMode>();
  const [view, setView] = useState<PatternView>('heat');
  const [areOwnTripsShown, setAreOwnTripsShown] = useState(true);

  const { data: project } = useGetProjectQuery(route.params?.projectId ?? skipToken);
  const { bounds, mapProps } = usePatternMap(project?.zone);
  const patterns = usePatterns(bounds, mode);
  const { cells } = patterns;
  const { months } = useTripHistory();

  const cellSources = useMemo(
    () => [
      createHeatSource(view === 'heat' ? cells : NO_CELLS),
      createFeelingSource(view === 'feeling' ? cells : NO_CELLS, theme),
    ],
    [view, cells, theme],
  );
  const ownTripSource = useMemo(() => {
    const trips = months.flatMap(month => month.trips).filter(trip => !mode || trip.mode === mode);
    return createOwnTripSource(areOwnTripsShown ? trips : [], theme);
  }, [months, mode, areOwnTripsShown, theme]);

  const modeOptions = [
    { value: undefined, label: t('common:all') },
    ...TRACE_MODES.map(value => ({ value, label: t(`modes.${value}`), icon: MODE_ICONS[value] })),
  ];
  const viewOptions = PATTERN_VIEWS.map(value => ({ value, label: t(`patterns.views.${value}`) }));

  return (
    <Screen>
      <ScreenHeader title={t('patterns.title')}>
        <PatternExportButton />
      </ScreenHeader>
      <View style={styles.map}>
        <BaseMap
          {...mapProps}
          accessibilityLabel={t('patterns.subtitle')}
          isInteractive
          sources={[...cellSources, ownTripSource]}
          attributionBottomInset={PANEL_OVERLAP}
        />
        <View style={styles.filters}>
          <ChipGroup
            isFloating
            label={t('modes.label')}
            options={modeOptions}
            value={mode}
            onChange={setMode}
          />
        </View>
        {months.length > 0 && (
          <View style={styles.ownTripButton}>
            <IconButton
              variant="floating"
              icon={areOwnTripsShown ? 'person' : 'person-outline'}
              label={t(areOwnTripsShown ? 'patterns.hideOwnTrips' : 'patterns.showOwnTrips')}
              onPress={() => setAreOwnTripsShown(!areOwnTripsShown)}
            />
          </View>
        )}
      </View>
      <MapPanel style={styles.panel}>
        <SegmentedControl
          label={t('patterns.view')}
          options={viewOptions}
          value={view}
          onChange={setView}
        />
        <PatternSummary
          patterns={patterns}
          view={view}
          hasOwnTrips={ownTripSource.data.features.length > 0}
        />
      </MapPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  filters: { position: 'absolute', top: spacing.sm, left: 0, right: 0, pointerEvents: 'box-none' },
  ownTripButton: { position: 'absolute', right: spacing.lg, bottom: PANEL_OVERLAP + spacing.lg },
  // A height that followed the content would resize the map, which would change the content.
  panel: { height: '38%', minHeight: 296 },
});
