import type { Position } from '@nabura/domain/geometry';
import { isInsideZone } from '@nabura/domain/zones';
import type { Zone } from '@nabura/domain/zones';
import { isSameDay } from 'date-fns/isSameDay';

/** What the phone remembers about the user and one project's zone. */
export interface ZonePresence {
  isInside: boolean;
  alertedAtMs: number | null;
}

/**
 * Returns the presence at `position`, and whether the user has entered the zone for the first time
 * on this local day. The very first position is no entry, so joining from inside raises no alert.
 */
export function detectZoneEntry(
  previous: ZonePresence | undefined,
  zone: Zone,
  position: Position,
  nowMs: number,
): { presence: ZonePresence; shouldAlert: boolean } {
  const isInside = isInsideZone(position, zone);
  const alertedAtMs = previous?.alertedAtMs ?? null;

  const hasEntered = isInside && previous?.isInside === false;
  const wasAlertedToday = alertedAtMs !== null && isSameDay(alertedAtMs, nowMs);
  const shouldAlert = hasEntered && !wasAlertedToday;

  return { presence: { isInside, alertedAtMs: shouldAlert ? nowMs : alertedAtMs }, shouldAlert };
}
