import type { Review } from '@nabura/domain/reviews';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { REVIEW_APPEARANCES } from './appearances';

/** The organisers' official replies, newest first. */
export function ReviewTimeline({ reviews }: { reviews: Review[] }) {
  const { t } = useTranslation('contributions');
  const styles = useStyles();
  const { formatDate } = useFormatters();

  return (
    <View style={styles.timeline}>
      {[...reviews].reverse().map(({ reviewStatus, reply, createdAt }, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.track}>
            <Icon name={REVIEW_APPEARANCES[reviewStatus].icon} size={20} color="link" />
            {index < reviews.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.text}>
            <AppText variant="bodyStrong" color="link">
              {joinFacts(
                t(`reviewStatuses.${reviewStatus}`),
                index === 0 && t('detail.officialReply'),
              )}
            </AppText>
            <AppText selectable>{reply}</AppText>
            <AppText variant="secondary" color="textMuted">
              {formatDate(createdAt)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  timeline: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  step: { flexDirection: 'row', gap: spacing.sm },
  track: { alignItems: 'center', gap: spacing.xs, marginBottom: -spacing.sm },
  connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.link, opacity: 0.3 },
  text: { flex: 1, gap: 2 },
}));
