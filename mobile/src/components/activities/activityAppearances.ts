import type { PinAppearance } from '../map/MapPin';

export const EVENT_APPEARANCE: PinAppearance = { icon: 'calendar-outline', tone: 'event' };

export const CHALLENGE_APPEARANCE: PinAppearance = { icon: 'trophy-outline', tone: 'challenge' };
