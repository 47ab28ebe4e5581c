import { SECOND_MS } from '@nabura/domain/time';
import type { TraceSegment } from '@nabura/domain/traces';

import { findRoute, sampleRoute, SPEED_M_PER_S_BY_MODE } from '../../neighbourhood/routes';
import { createSeededRandom } from '../../random';
import { NEIGHBOUR_KEYS } from '../people';
import type { PersonKey } from '../people';
import type { SeedContext } from '../seedContext';
import { getSeedId } from '../seedIds';
import { NEIGHBOUR_ROUTES, RESIDENT_TRIPS } from '../traces';
import type { SeededRoute } from '../traces';

const POINT_SPACING_M = 15;
const MAX_AGE_DAYS = 20;

function buildSegment({ stops, mode }: SeededRoute, startedAt: string): TraceSegment {
  const route = stops.flatMap((stop, index) => findRoute(stops[index - 1] ?? stop, stop));
  const stepMs = (POINT_SPACING_M / SPEED_M_PER_S_BY_MODE[mode]) * SECOND_MS;

  return sampleRoute(route, POINT_SPACING_M).map((position, index) => ({
    ...position,
    t: new Date(Date.parse(startedAt) + index * stepMs).toISOString(),
  }));
}

export async function runSeedStep(context: SeedContext): Promise<void> {
  const random = createSeededRandom(55);
  context.setDaysAgo(0);

  function seedTrace(name: string, person: PersonKey, route: SeededRoute, daysAgo: number) {
    const { mode, purpose, feelings, note } = route;
    return context.sendRequest(person, 'POST', '/traces', {
      id: getSeedId(name),
      mode,
      segments: [buildSegment(route, context.getTimestamp(-daysAgo, '08:10'))],
      tripAnswer: { purpose, feeling: random.pickItem(feelings), note },
    });
  }

  await Promise.all([
    ...RESIDENT_TRIPS.map((trip, index) =>
      seedTrace(`Trip ${index}`, 'resident', trip, trip.daysAgo),
    ),
    ...NEIGHBOUR_ROUTES.flatMap((route, index) =>
      random
        .pickItems(NEIGHBOUR_KEYS, route.personCount)
        .map(person =>
          seedTrace(
            `Route ${index} of ${person}`,
            person,
            route,
            random.getInteger(1, MAX_AGE_DAYS),
          ),
        ),
    ),
  ]);
}
