import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePatternMap } from '../../hooks/traces/usePatternMap';
import { usePatterns } from '../../hooks/traces/usePatterns';
import { spacing } from '../../styles/tokens';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { BaseMap } from '../map/BaseMap';
import { createHeatSource } from './patternSources';

/** A preview of the heat layer that opens the Patterns screen. */
export function PatternCard() {
  const { t } = useTranslation('traces');
  const navigation = useNavigation();
  const { bounds, mapProps } = usePatternMap();
  const { cells, status } = usePatterns(bounds);
  const sources = useMemo(() => [createHeatSource(cells)], [cells]);
  const openPatterns = () => navigation.navigate('Patterns');

  return (
    <SurfaceCard isFlush>
      <View style={styles.map}>
        <BaseMap
          {...mapProps}
          accessibilityLabel={t('patterns.subtitle')}
          isInteractive={false}
          sources={sources}
          onPress={openPatterns}
        />
      </View>
      <View style={styles.caption}>
        <ListRow
          title={t('patterns.title')}
          subtitle={t(status === 'empty' ? 'patterns.emptyTitle' : 'patterns.subtitle')}
          onPress={openPatterns}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  map: { height: 150 },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
