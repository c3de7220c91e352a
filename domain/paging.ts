import * as z from 'zod';

export const PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });
