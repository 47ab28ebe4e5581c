import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nabura/domain/time';
import type { TraceSummary } from '@nabura/domain/traces';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { useFormatters } from '../useFormatters';

function joinClockFields(first: number, ...rest: number[]): string {
  return [first, ...rest.map(value => String(value).padStart(2, '0'))].join(':');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatStopwatch(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor(durationMs / MINUTE_MS) % 60;
  const seconds = Math.floor(durationMs / SECOND_MS) % 60;
  return hours > 0 ? joinClockFields(hours, minutes, seconds) : joinClockFields(minutes, seconds);
}

/** Returns `h:mm`. */
export function formatHours(durationMs: number): string {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  return joinClockFields(Math.floor(minuteCount / 60), minuteCount % 60);
}

export function useTripFormatters() {
  const { t } = useTranslation('traces');
  const { clock } = usePlatform();
  const { formatDate } = useFormatters();

  function formatTripTitle({
    mode,
    tripAnswer,
  }: Pick<TraceSummary, 'mode' | 'tripAnswer'>): string {
    return t(`titles.${mode}.${tripAnswer?.purpose ?? 'other'}`);
  }

  function formatTripDay(timestamp: string): string {
    const dayCount = differenceInCalendarDays(clock.getTimeMs(), timestamp);
    return (
      [t('history.today'), t('history.yesterday')][dayCount] ??
      formatDate(timestamp, { year: undefined })
    );
  }

  function formatDuration(durationMs: number): string {
    if (durationMs < MINUTE_MS) {
      return t('duration.seconds', { value: Math.floor(durationMs / SECOND_MS) });
    }

    const minuteCount = Math.round(durationMs / MINUTE_MS);
    return minuteCount < 60
      ? t('duration.minutes', { value: minuteCount })
      : t('duration.hours', { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 });
  }

  return { formatTripTitle, formatTripDay, formatDuration };
}
