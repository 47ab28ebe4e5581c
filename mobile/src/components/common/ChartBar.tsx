import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../styles/palettes';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface ChartBarProps {
  label: string;
  count: number;
  totalCount: number;
  tone?: Tone;
}

/** One row of a horizontal bar chart: the label, the share and the count. */
export function ChartBar({ label, count, totalCount, tone }: ChartBarProps) {
  const { formatNumber, formatPercent } = useFormatters();
  const fraction = totalCount === 0 ? 0 : count / totalCount;

  return (
    <View style={styles.bar}>
      <View style={styles.heading}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="secondary" color="textMuted">
          <AppText variant="label">{formatPercent(fraction)}</AppText> · {formatNumber(count)}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} label={label} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
