import type { PatternQuery, PurposeCount } from '@nabura/domain/patterns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useListPurposeCountsQuery } from '../../store/patternsApi';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { TextLink } from '../common/TextLink';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

function PurposeBar({ purpose, personCount, maxCount }: PurposeCount & { maxCount: number }) {
  const { t } = useTranslation('traces');
  const isLargeText = useIsLargeText();
  const label = t(`purposes.${purpose}`);

  const bar = (
    <View aria-hidden style={!isLargeText && styles.bar}>
      <ProgressBar fraction={personCount / maxCount} label={label} />
    </View>
  );

  // Between large labels each bar would get another width, and so another scale.
  return (
    <View accessible>
      <View style={styles.row}>
        <AppText variant="secondary" style={styles.text}>
          {label}
        </AppText>
        {!isLargeText && bar}
        <AppText variant="secondary" color="textMuted" align="right" style={styles.count}>
          {t('patterns.personCount', { count: personCount })}
        </AppText>
      </View>
      {isLargeText && bar}
    </View>
  );
}

function PurposeBars({ counts }: { counts: PurposeCount[] }) {
  const { t } = useTranslation('traces');
  const maxCount = Math.max(...counts.map(count => count.personCount));

  if (counts.length === 0) {
    return (
      <AppText variant="secondary" color="textMuted">
        {t('patterns.noPurposes')}
      </AppText>
    );
  }

  return counts.map(count => <PurposeBar key={count.purpose} {...count} maxCount={maxCount} />);
}

/** Shows counts and no shares, because one person can travel for several purposes. */
export function PurposeChart({ query }: { query: PatternQuery }) {
  const { t } = useTranslation(['traces', 'common']);
  const { currentData, isError, refetch } = useListPurposeCountsQuery(query);

  function renderContent() {
    if (currentData) {
      return <PurposeBars counts={currentData.items} />;
    }
    if (isError) {
      return <TextLink label={t('common:actions.tryAgain')} onPress={refetch} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Skeleton>
    );
  }

  return (
    <View style={styles.chart}>
      <AppText role="heading" variant="label">
        {t('patterns.purposes')}
      </AppText>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { minWidth: '33%' },
  bar: { flex: 1 },
  count: { minWidth: '30%' },
});
