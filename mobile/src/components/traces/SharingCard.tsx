import { measureSegmentsM } from '@nabura/domain/traceGeometry';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import type { TripLine } from '../../location/liveLine';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { TripMap } from './TripMap';

function LegendRow({ part, distanceM }: { part: keyof TripLine; distanceM: number }) {
  const { t } = useTranslation('traces');
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const strokeProps =
    part === 'shared'
      ? { stroke: colors.link, strokeWidth: 6 }
      : { stroke: colors.textMuted, strokeWidth: 4, strokeDasharray: '0.1 8.8' };

  return (
    <View accessible style={styles.row}>
      <Svg width={24} height={22}>
        <Path d="M3 11 H21" strokeLinecap="round" {...strokeProps} />
      </Svg>
      <View style={styles.text}>
        <View style={styles.row}>
          <AppText variant="bodyStrong" style={styles.text}>
            {t(`sharing.${part}`)}
          </AppText>
          <AppText variant="bodyStrong">{formatDistance(distanceM)}</AppText>
        </View>
        <AppText variant="secondary" color="textMuted">
          {t(`sharing.${part}Message`)}
        </AppText>
      </View>
    </View>
  );
}

interface SharingCardProps {
  line: TripLine;
  /** Before trimming. */
  totalDistanceM: number;
  mapHeight: number;
}

/** A trip on a map, with a legend of what is shared and what stays on the phone. */
export function SharingCard({ line, totalDistanceM, mapHeight }: SharingCardProps) {
  const sharedDistanceM = useMemo(() => measureSegmentsM(line.shared), [line]);
  const hiddenDistanceM = totalDistanceM - sharedDistanceM;

  return (
    <SurfaceCard isFlush>
      <View style={{ height: mapHeight }}>
        <TripMap line={line} />
      </View>
      {line.shared.length > 0 && (
        <View style={styles.legend}>
          <LegendRow part="shared" distanceM={sharedDistanceM} />
          {hiddenDistanceM > 0 && <LegendRow part="hidden" distanceM={hiddenDistanceM} />}
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
