import { createEvent } from 'ics';

import type { Dependencies } from '../dependencies';
import { getEvent } from './events';

/**
 * `ics` escapes a line feed but passes other control characters through. RFC 5545 forbids them, and
 * some readers start a new property at a lone carriage return.
 */
function replaceControlCharacters(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/(?![\n\t])\p{Cc}/gu, ' ');
}

/** Returns the event as an iCalendar file. Importing a later revision updates the same entry. */
export async function exportEventCalendar(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<string> {
  const event = await getEvent(dependencies, userId, id);

  const { error, value } = createEvent({
    productId: '-//Nabura//Events//EN',
    uid: event.id,
    sequence: event.revision,
    status: event.isCancelled ? 'CANCELLED' : 'CONFIRMED',
    title: replaceControlCharacters(event.title),
    description: replaceControlCharacters(event.description),
    location: replaceControlCharacters(event.placeName),
    geo: { lat: event.lat, lon: event.lng },
    start: Date.parse(event.startsAt),
    end: Date.parse(event.endsAt),
  });
  if (!value) {
    throw new Error(`Event ${id} could not be written as iCalendar`, { cause: error });
  }
  return value;
}
