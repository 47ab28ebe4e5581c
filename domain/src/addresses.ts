import { z } from 'zod';

export const REVERSE_GEOCODING_RADIUS_M = 200;

export const reverseGeocodingResultSchema = z.object({ address: z.string().nullable() });
export type ReverseGeocodingResult = z.infer<typeof reverseGeocodingResultSchema>;
