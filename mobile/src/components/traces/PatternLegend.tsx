import { PATTERN_MIN_PERSON_COUNT } from '@nabura/domain/patterns';
import type { PatternCollection } from '@nabura/domain/patterns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { patternPalette } from '../../styles/patternPalette';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { getHeatScaleCount } from './patternSources';
import type { PatternView } from './patternSources';

const SCALE_HEIGHT = 10;

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textMuted">
      {text}
    </AppText>
  );
}

interface PatternLegendProps {
  view: PatternView;
  cells: PatternCollection;
  hasOwnTrips: boolean;
}

export function PatternLegend({ view, cells, hasOwnTrips }: PatternLegendProps) {
  const { t } = useTranslation('traces');
  const styles = useStyles();
  const colors = patternPalette[view];
  const endLabels =
    view === 'heat'
      ? [PATTERN_MIN_PERSON_COUNT, getHeatScaleCount(cells)].map(count =>
          t('patterns.personCount', { count }),
        )
      : [t('feelings.1'), t('feelings.5')];

  return (
    <View style={styles.legend}>
      <Svg width="100%" height={SCALE_HEIGHT}>
        <Defs>
          <LinearGradient id={`${view}-scale`}>
            {colors.map((color, index) => (
              <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          width="100%"
          height={SCALE_HEIGHT}
          rx={SCALE_HEIGHT / 2}
          fill={`url(#${view}-scale)`}
        />
      </Svg>
      <View style={styles.row}>
        {endLabels.map(label => (
          <Caption key={label} text={label} />
        ))}
      </View>
      <View style={styles.row}>
        {hasOwnTrips && (
          <View style={styles.entry}>
            <View style={styles.ownTripSwatch} />
            <Caption text={t('patterns.ownTrips')} />
          </View>
        )}
        {view === 'feeling' && (
          <View style={styles.entry}>
            <View style={styles.unansweredSwatch} />
            <Caption text={t('patterns.tooFewAnswers')} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  legend: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ownTripSwatch: { width: spacing.lg, height: 2, backgroundColor: colors.text },
  unansweredSwatch: {
    width: SCALE_HEIGHT,
    height: SCALE_HEIGHT,
    borderRadius: SCALE_HEIGHT / 2,
    backgroundColor: colors.inputBorder,
  },
}));
