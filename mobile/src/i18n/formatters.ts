import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nabura/domain/time';
import type { Language } from '@nabura/domain/users';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import type { Clock } from '../platform/clock';

const LOCALES: Record<Language, string> = { nl: 'nl-NL', de: 'de-DE', fr: 'fr-FR', en: 'en-GB' };

/** An age below this is unambiguous without its year. */
const YEARLESS_DAY_COUNT = 300;

/** An ISO 8601 string, milliseconds since the Unix epoch, or a Date. */
type Instant = string | number | Date;

export type Formatters = ReturnType<typeof createFormatters>;

/** Dates and times are shown in the device's time zone. */
export function createFormatters(language: Language, t: TFunction, clock: Clock) {
  const locale = LOCALES[language];

  function formatNumber(value: number, fractionDigitCount = 0): string {
    return value.toLocaleString(locale, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  }

  function formatPercent(fraction: number): string {
    return fraction.toLocaleString(locale, { style: 'percent' });
  }

  function formatDistance(distanceM: number): string {
    const roundedDistanceM = Math.round(distanceM / 10) * 10;
    if (roundedDistanceM < 1000) {
      return t('units.meters', { value: formatNumber(roundedDistanceM) });
    }

    const distanceKm = distanceM / 1000;
    return t('units.kilometers', { value: formatNumber(distanceKm, distanceKm < 100 ? 1 : 0) });
  }

  function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
    return new Intl.DateTimeFormat(locale, options).format(new Date(instant));
  }

  /** Includes the year unless it is the current one. No line breaks between day and month. */
  function formatDate(instant: Instant, options?: Intl.DateTimeFormatOptions): string {
    const isCurrentYear =
      new Date(instant).getFullYear() === new Date(clock.getTimeMs()).getFullYear();
    const year = isCurrentYear ? undefined : 'numeric';
    const date = formatInstant(instant, { day: 'numeric', month: 'short', year, ...options });
    return date.replace(/(\d\.?) /, '$1\u00A0');
  }

  function formatTime(instant: Instant): string {
    return formatInstant(instant, { hour: '2-digit', minute: '2-digit' });
  }

  /** Returns a short form of the time since `instant`, or its date after a week. */
  function formatAge(instant: Instant): string {
    const nowMs = clock.getTimeMs();
    const ageMs = nowMs - new Date(instant).getTime();

    if (ageMs < MINUTE_MS) {
      return t('age.justNow');
    }
    if (ageMs < HOUR_MS) {
      return t('age.minutes', { value: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('age.hours', { value: Math.floor(ageMs / HOUR_MS) });
    }

    const dayCount = differenceInCalendarDays(nowMs, instant);
    if (dayCount <= 1) {
      return t('age.yesterday');
    }
    if (dayCount < 7) {
      return t('age.days', { value: dayCount });
    }

    const year = dayCount < YEARLESS_DAY_COUNT ? undefined : 'numeric';
    return formatDate(instant, { year }).replace(/ /g, '\u00A0');
  }

  return {
    formatNumber,
    formatPercent,
    formatDistance,
    formatInstant,
    formatDate,
    formatTime,
    formatAge,
  };
}

/** Joins the facts of a line of metadata, leaving out those that are absent. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join('\u00A0· ');
}
