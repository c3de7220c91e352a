import type * as z from 'zod';
import { type Page, PAGE_SIZE } from '../../domain/paging';
import { invalid } from './errors';

/** Ask for this many rows; the extra one shows whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export const writeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position that `toPage` put in a cursor, or undefined for the first page. */
export function readCursor<Position>(cursor: string | undefined, schema: z.ZodType<Position>) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('That cursor is not one that this collection gave out');
  }
}

export function toPage<Item>(found: Item[], positionAfter: (last: Item) => unknown): Page<Item> {
  if (found.length <= PAGE_SIZE) return wholePage(found);
  const items = found.slice(0, PAGE_SIZE);
  return { items, next: writeCursor(positionAfter(items[PAGE_SIZE - 1])) };
}

/** For a collection that is small by nature. */
export const wholePage = <Item>(items: Item[]): Page<Item> => ({ items, next: null });
