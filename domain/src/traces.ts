import { z } from 'zod';

import { latitudeSchema, longitudeSchema, positionSchema } from './geometry';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { describeRule } from './validation';

export const TRACE_MAX_POINT_COUNT = 50_000;
export const TRIP_NOTE_MAX_LENGTH = 1000;

export const TRACE_MODES = ['walk', 'cycle'] as const;
export const traceModeSchema = z.enum(TRACE_MODES);
export type TraceMode = z.infer<typeof traceModeSchema>;

export const TRIP_PURPOSES = ['commute', 'errand', 'leisure', 'school', 'other'] as const;
export const tripPurposeSchema = z.enum(TRIP_PURPOSES);
export type TripPurpose = z.infer<typeof tripPurposeSchema>;

export const TRIP_FEELINGS = [1, 2, 3, 4, 5] as const;
export type TripFeeling = (typeof TRIP_FEELINGS)[number];

export const tripAnswerSchema = z.object({
  purpose: tripPurposeSchema,
  feeling: z.literal(TRIP_FEELINGS),
  note: createTextSchema(0, TRIP_NOTE_MAX_LENGTH).nullish(),
});
export type TripAnswer = z.infer<typeof tripAnswerSchema>;

const tracePointSchema = positionSchema.extend({ t: timestampSchema });
export type TracePoint = z.infer<typeof tracePointSchema>;
export type TraceSegment = TracePoint[];

export function countPoints(segments: readonly (readonly unknown[])[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

const segmentSchema = z
  .array(tracePointSchema)
  .min(1)
  .refine(
    points => points.every((point, index) => point.t >= (points[index - 1] ?? point).t),
    describeRule('pointOrder', 'must list its points in order of t'),
  );

/** Trimming can leave one point between two gaps, which has no length and forms no line. */
function omitIsolatedPoints(segments: TraceSegment[]): TraceSegment[] {
  return segments.filter(segment => segment.length > 1);
}

/** Counts first, so that an oversized trace is refused before its points are parsed. */
const segmentsSchema = z
  .array(z.array(z.unknown()))
  .refine(
    segments => countPoints(segments) <= TRACE_MAX_POINT_COUNT,
    describeRule('tooManyPoints', `must have at most ${TRACE_MAX_POINT_COUNT} points`),
  )
  .max(TRACE_MAX_POINT_COUNT / 2)
  .pipe(z.array(segmentSchema).overwrite(omitIsolatedPoints).min(1));

/** Body of `PUT /traces/:id`. */
export const traceContentSchema = z.object({
  mode: traceModeSchema,
  segments: segmentsSchema,
  tripAnswer: tripAnswerSchema.nullable().default(null),
});

export const traceInputSchema = traceContentSchema.extend({ id: idSchema });
export type TraceInput = z.infer<typeof traceInputSchema>;

/** `GET /traces` lists these by `startedAt`, newest first. */
export const traceSummarySchema = z.object({
  id: idSchema,
  mode: traceModeSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** Excludes the gaps between segments. */
  distanceM: z.int(),
  tripAnswer: tripAnswerSchema.nullable(),
  /** The simplified segments, as the coordinates of a GeoJSON MultiLineString. */
  outline: z.array(z.array(z.tuple([longitudeSchema, latitudeSchema]))),
});
export type TraceSummary = z.infer<typeof traceSummarySchema>;

export const traceSchema = traceSummarySchema.extend({ segments: z.array(segmentSchema) });
export type Trace = z.infer<typeof traceSchema>;
