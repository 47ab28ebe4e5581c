import type { TimeCursor } from '../pagination';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

// A first page uses these instead of `$1 IS NULL OR …`, which a cached plan cannot use as an index
// condition.
export const BEFORE_OLDEST: TimeCursor = { time: '-infinity', id: NIL_UUID };
export const AFTER_NEWEST: TimeCursor = { time: 'infinity', id: NIL_UUID };
