import { z } from 'zod';

export interface Operation {
  summary: string;
  /** Needs no bearer token. */
  isPublic?: boolean;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The media type of `body`, when it is not JSON. */
  bodyMediaType?: string;
  /** The JSON response. */
  response?: z.ZodType;
  /** The media types of a response that is a file or a page. */
  responseMediaTypes?: string[];
  /** Answers 201 instead of 200. */
  isCreation?: boolean;
}

/** Operations by method and Express path, such as `GET /projects/:id`. */
export type Operations = Record<string, Operation>;

export function createPageSchema(itemSchema: z.ZodType): z.ZodType {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function getSuccessStatus({ isCreation, response, responseMediaTypes }: Operation): number {
  if (isCreation) {
    return 201;
  }
  return response || responseMediaTypes ? 200 : 204;
}
