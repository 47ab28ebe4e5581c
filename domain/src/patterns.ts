import { z } from 'zod';

import { boundingBoxParameterSchema, latitudeSchema, longitudeSchema } from './geometry';
import { traceModeSchema, tripPurposeSchema } from './traces';

/** A cell, its feeling and each of its purposes are shown only for this many different people. */
export const PATTERN_MIN_PERSON_COUNT = 3;
/** `GET /patterns` returns this many cells at most, the busiest first. */
export const PATTERN_MAX_CELL_COUNT = 5000;

export const patternQuerySchema = z.object({
  bbox: boundingBoxParameterSchema,
  mode: traceModeSchema.optional(),
});
export type PatternQuery = z.infer<typeof patternQuerySchema>;

const patternCellSchema = z.object({
  personCount: z.int(),
  /** The mean of each person's mean feeling, rounded to a half. Null when too few answered. */
  averageFeeling: z.number().nullable(),
});
export type PatternCell = z.infer<typeof patternCellSchema>;

/** A GeoJSON FeatureCollection of cell centres. */
export const patternCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      geometry: z.object({
        type: z.literal('Point'),
        coordinates: z.tuple([longitudeSchema, latitudeSchema]),
      }),
      properties: patternCellSchema,
    }),
  ),
});
export type PatternCollection = z.infer<typeof patternCollectionSchema>;

/** `GET /patterns/purposes` lists these, the most common first. */
export const purposeCountSchema = z.object({ purpose: tripPurposeSchema, personCount: z.int() });
export type PurposeCount = z.infer<typeof purposeCountSchema>;
