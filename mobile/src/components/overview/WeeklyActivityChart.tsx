import type { WeeklyActivity } from '@nabura/domain/overview';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const MAX_BAR_HEIGHT = 112;

/** A count must fit the width of its bar. */
const MAX_COUNT_FONT_SCALE = 1.3;

function countActivity(week: WeeklyActivity): number {
  return week.contributionCount + week.commentCount;
}

/** One stacked bar per week, oldest first. */
export function WeeklyActivityChart({ weeks }: { weeks: WeeklyActivity[] }) {
  const { t } = useTranslation(['moderation', 'contributions']);
  const styles = useStyles();
  const { formatInstant, formatNumber } = useFormatters();
  const heightPerItem = MAX_BAR_HEIGHT / Math.max(1, ...weeks.map(countActivity));
  const [firstWeek] = weeks;

  function formatWeekStart(week: WeeklyActivity): string {
    return formatInstant(week.startsAt, { day: 'numeric', month: 'short', timeZone: 'UTC' });
  }

  function describeWeek(week: WeeklyActivity): string {
    return joinFacts(
      t('overview.week', { date: formatWeekStart(week) }),
      `${week.contributionCount} ${t('overview.contributions', { count: week.contributionCount })}`,
      t('contributions:commentCount', { count: week.commentCount }),
    );
  }

  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        {weeks.map(week => (
          <View
            key={week.startsAt}
            accessible
            role="img"
            aria-label={describeWeek(week)}
            style={styles.column}
          >
            {countActivity(week) > 0 && (
              <AppText
                variant="caption"
                color="textMuted"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
              >
                {formatNumber(countActivity(week))}
              </AppText>
            )}
            <View style={styles.bar}>
              <View style={[styles.comments, { height: week.commentCount * heightPerItem }]} />
              <View
                style={[styles.contributions, { height: week.contributionCount * heightPerItem }]}
              />
            </View>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <AppText variant="caption" color="textMuted">
          {firstWeek && formatWeekStart(firstWeek)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('overview.currentWeek')}
        </AppText>
      </View>
      <View aria-hidden style={styles.legend}>
        <View style={styles.legendEntry}>
          <View style={[styles.swatch, styles.contributions]} />
          <AppText variant="secondary">{t('contributions:list.title')}</AppText>
        </View>
        <View style={styles.legendEntry}>
          <View style={[styles.swatch, styles.comments]} />
          <AppText variant="secondary">{t('contributions:comments.title')}</AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chart: { gap: spacing.sm },
  plot: { flexDirection: 'row', alignItems: 'flex-end', minHeight: spacing.xxl },
  column: { flex: 1, gap: 2 },
  bar: {
    minHeight: 3,
    marginHorizontal: 3,
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  contributions: { backgroundColor: colors.link },
  comments: { backgroundColor: colors.link, opacity: 0.45 },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
}));
