import type { TraceSummary } from '@nabura/domain/traces';

import type { TripTotals } from '../../location/tripTotals';
import type { CollectionDefinition, RecordStorage } from '../../offline/recordStorage';

type TripDescription = Pick<TraceSummary, 'id' | 'mode' | 'tripAnswer'>;

/** What the phone keeps of a saved trip. It holds no position. */
export interface LocalTrip extends TripDescription {
  /** Includes the parts inside privacy zones, so it is never sent. */
  totals: TripTotals;
  /** True when trimming left nothing for the server. */
  isDeviceOnly: boolean;
}

export const LOCAL_TRIP_COLLECTION: CollectionDefinition<LocalTrip> = {
  name: 'trips',
  isKeptAfterSignOut: true,
};

/** Keeps totals that are already stored, because those precede all trimming. */
export function storeLocalTrip(
  storage: RecordStorage,
  { id, mode, tripAnswer }: TripDescription,
  {
    totals: { startedAt, endedAt, distanceM },
    isDeviceOnly,
  }: Omit<LocalTrip, keyof TripDescription>,
): Promise<void> {
  const trips = storage.getCollection(LOCAL_TRIP_COLLECTION);
  const totals = trips.getRecord(id)?.totals ?? { startedAt, endedAt, distanceM };
  return trips.putRecord(id, { id, mode, tripAnswer, totals, isDeviceOnly });
}
