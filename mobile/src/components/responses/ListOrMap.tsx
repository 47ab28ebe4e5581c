import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { SegmentedControl } from '../forms/SegmentedControl';

const VIEW_MODES = ['list', 'map'] as const;

export function ListOrMap({ list, map }: { list: ReactNode; map: ReactNode }) {
  const { t } = useTranslation('questionnaires');
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('list');

  return (
    <>
      <View style={styles.control}>
        <SegmentedControl
          label={t('viewModes.label')}
          options={VIEW_MODES.map(value => ({ value, label: t(`viewModes.${value}`) }))}
          value={viewMode}
          onChange={setViewMode}
        />
      </View>
      <View style={styles.content}>{viewMode === 'list' ? list : map}</View>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { flex: 1 },
});
