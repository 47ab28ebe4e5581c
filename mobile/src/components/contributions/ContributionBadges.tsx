import type { ContributionSummary } from '@nabura/domain/contributions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinFacts } from '../../i18n/formatters';
import { Badge } from '../common/Badge';
import { CONTRIBUTION_APPEARANCES } from './appearances';
import { ReviewBadge } from './ReviewBadge';

export function TypeBadge({ type, theme }: Pick<ContributionSummary, 'type' | 'theme'>) {
  const { t } = useTranslation('contributions');
  const label = joinFacts(t(`types.${type}`), theme && t(`themes.${theme}`));

  return <Badge label={label} {...CONTRIBUTION_APPEARANCES[type]} />;
}

export function ContributionBadges({ contribution }: { contribution: ContributionSummary }) {
  const { t } = useTranslation('contributions');
  const { type, theme, reviewStatus, status } = contribution;

  return (
    <View style={styles.badges}>
      <TypeBadge type={type} theme={theme} />
      {reviewStatus !== 'open' && <ReviewBadge reviewStatus={reviewStatus} />}
      {status === 'hidden' && (
        <Badge label={t('moderation.hidden')} tone="danger" icon="eye-off-outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
