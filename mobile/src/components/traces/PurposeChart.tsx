import type { PatternQuery, PurposeCount } from '@nabura/domain/patterns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListPurposeCountsQuery } from '../../store/patternsApi';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { TextLink } from '../common/TextLink';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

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

  return counts.map(({ purpose, personCount }) => (
    <View key={purpose} accessible style={styles.row}>
      <AppText variant="secondary" style={styles.text}>
        {t(`purposes.${purpose}`)}
      </AppText>
      <View aria-hidden style={styles.bar}>
        <ProgressBar fraction={personCount / maxCount} label={t(`purposes.${purpose}`)} />
      </View>
      <AppText variant="secondary" color="textMuted" align="right" style={styles.count}>
        {t('patterns.personCount', { count: personCount })}
      </AppText>
    </View>
  ));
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { minWidth: '33%' },
  bar: { flex: 1 },
  count: { minWidth: '30%' },
});
