import type { ChallengeSummary } from '@nabura/domain/challenges';
import { hasEnded, hasStarted } from '@nabura/domain/periods';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { useFormatters } from '../useFormatters';

/** Returns the phrases that the card and the detail of a challenge share. */
export function useChallengeTexts(challenge: ChallengeSummary) {
  const { t } = useTranslation(['challenges', 'common']);
  const { formatDate, formatNumber } = useFormatters();
  const nowMs = usePlatform().clock.getTimeMs();
  const { metric, target, progressValue } = challenge;

  /** Rounds down to one decimal, so that 19.96 km never reads as a reached goal of 20. */
  function formatValue(value: number): string {
    const roundedValue = Math.floor(value * 10) / 10;
    return formatNumber(roundedValue, Number.isInteger(roundedValue) ? 0 : 1);
  }

  function describeTiming(): string {
    if (hasEnded(challenge, nowMs)) {
      return t('timing.ended');
    }
    if (!hasStarted(challenge, nowMs)) {
      return t('timing.startsOn', { date: formatDate(challenge.startsAt) });
    }

    const dayCount = differenceInCalendarDays(challenge.endsAt, nowMs);
    return dayCount === 0 ? t('timing.lastDay') : t('timing.daysLeft', { count: dayCount });
  }

  const progress = t('common:countOfTotal', {
    value: formatValue(progressValue),
    total: formatValue(target),
  });

  return {
    formatValue,
    goalText: t(`goal.${metric}`, { count: target }),
    progressText:
      metric === 'trace_km' ? t('common:units.kilometers', { value: progress }) : progress,
    timingText: describeTiming(),
  };
}
