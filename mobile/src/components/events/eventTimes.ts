import type { Period } from '@nabura/domain/periods';
import { isSameDay } from 'date-fns/isSameDay';

import type { Formatters } from '../../i18n/formatters';

/** Returns the start and end time, with the end's date when it is on a later day. */
export function formatEventTimes(
  { startsAt, endsAt }: Period,
  { formatDate, formatTime }: Formatters,
): string {
  if (isSameDay(startsAt, endsAt)) {
    return `${formatTime(startsAt)}–${formatTime(endsAt)}`;
  }

  const endDate = formatDate(endsAt, { weekday: 'short' });
  return `${formatTime(startsAt)} – ${endDate}, ${formatTime(endsAt)}`;
}

/** Dutch and French write weekdays and months in lower case, except at the start of a line. */
export function capitalizeDate(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
