import { z } from 'zod';

export const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({ cursor: z.string().max(400).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the next request, or null on the last page. */
  nextCursor: string | null;
}
