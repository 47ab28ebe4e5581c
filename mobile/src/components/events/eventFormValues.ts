import { editableEventSchema } from '@nabura/domain/events';
import type { EditableEvent } from '@nabura/domain/events';
import { positionSchema } from '@nabura/domain/geometry';
import { isPeriodOrdered, PERIOD_ORDER_RULE } from '@nabura/domain/periods';
import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { z } from 'zod';

const DEFAULT_START_HOUR = 19;
const DEFAULT_END_HOUR = 21;

export const eventFormSchema = editableEventSchema
  .omit({ lat: true, lng: true })
  .extend({ position: positionSchema.nullable().pipe(positionSchema) })
  .refine(isPeriodOrdered, PERIOD_ORDER_RULE)
  .transform(({ position, ...fields }): EditableEvent => ({ ...fields, ...position }));
export type EventFormValues = z.input<typeof eventFormSchema>;

export function toEventFormValues(event: EditableEvent): EventFormValues {
  const { title, description, placeName, startsAt, endsAt, lat, lng } = event;
  return { title, description, placeName, startsAt, endsAt, position: { lat, lng } };
}

/** Suggests an evening one week after `nowMs`. */
export function createEmptyEventValues(nowMs: number): EventFormValues {
  const date = startOfDay(addWeeks(nowMs, 1));
  return {
    title: '',
    description: '',
    placeName: '',
    startsAt: setHours(date, DEFAULT_START_HOUR).toISOString(),
    endsAt: setHours(date, DEFAULT_END_HOUR).toISOString(),
    position: null,
  };
}
