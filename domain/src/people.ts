import { z } from 'zod';

import { optionalPositionQuerySchema } from './geometry';
import { pageQuerySchema } from './pagination';
import { personSchema } from './users';

export const nearbyPeopleQuerySchema = pageQuerySchema.extend(optionalPositionQuerySchema.shape);
export type NearbyPeopleQuery = z.infer<typeof nearbyPeopleQuerySchema>;

export const personProfileSchema = personSchema.extend({
  /** Whether the caller has blocked this person. */
  isBlocked: z.boolean(),
});
export type PersonProfile = z.infer<typeof personProfileSchema>;
