import { editableEventSchema } from '@nabura/domain/events';
import type { EventInput } from '@nabura/domain/events';
import { positionSchema } from '@nabura/domain/geometry';
import { isPeriodOrdered, PERIOD_ORDER_RULE } from '@nabura/domain/periods';
import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { z } from 'zod';
import { idSchema } from '@nabura/domain/primitives';

const DEFAULT_START_HOUR = 19;
const DEFAULT_END_HOUR = 21;

export const eventFormSchema = editableEventSchema
  .omit({ lat: true, lng: true })
  .extend({
    id: idSchema,
    projectId: idSchema,
    position: positionSchema.nullable().pipe(positionSchema),
  })
  .refine(isPeriodOrdered, PERIOD_ORDER_RULE)
  .transform(({ position, ...fields }): EventInput => ({ ...fields, ...position }));
export type EventFormValues = z.input<typeof eventFormSchema>;

export function toEventFormValues(event: EventInput): EventFormValues {
  const { id, projectId, title, description, placeName, startsAt, endsAt, lat, lng } = event;
  return { id, projectId, title, description, placeName, startsAt, endsAt, position: { lat, lng } };
}

/** Suggests an evening one week after `nowMs`. */
export function createEmptyEventValues(
  id: string,
  projectId: string,
  nowMs: number,
): EventFormValues {
  const date = startOfDay(addWeeks(nowMs, 1));
  return {
    id,
    projectId,
    title: '',
    description: '',
    placeName: '',
    startsAt: setHours(date, DEFAULT_START_HOUR).toISOString(),
    endsAt: setHours(date, DEFAULT_END_HOUR).toISOString(),
    position: null,
  };
}
