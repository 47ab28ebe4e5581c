import { describeRule } from './validation';

/** The time span of an event or a challenge. */
export interface Period {
  startsAt: string;
  endsAt: string;
}

export const PERIOD_ORDER_RULE = describeRule('periodOrder', 'must be after startsAt', ['endsAt']);

export function isPeriodOrdered({ startsAt, endsAt }: Period): boolean {
  return Date.parse(startsAt) < Date.parse(endsAt);
}

export function hasStarted(period: Period, nowMs: number): boolean {
  return Date.parse(period.startsAt) <= nowMs;
}

export function hasEnded(period: Period, nowMs: number): boolean {
  return Date.parse(period.endsAt) <= nowMs;
}
