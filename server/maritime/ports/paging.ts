import * as z from 'zod';
import { type Page, PAGE_SIZE } from '../../../domain/paging';
import { readCursor, writeCursor } from '../../core/paging';

const getPageStart = (cursor: string | undefined) => readCursor(cursor, z.int().min(0)) ?? 0;
export const getPageEnd = (cursor: string | undefined): number => getPageStart(cursor) + PAGE_SIZE;

/** One page of a collection that is worked out whole in memory. */
export function slicePage<Found, Item>(
  found: readonly Found[],
  cursor: string | undefined,
  describe: (found: Found) => Item,
): Page<Item> {
  const start = getPageStart(cursor);
  const end = getPageEnd(cursor);
  return {
    items: found.slice(start, end).map(describe),
    next: end < found.length ? writeCursor(end) : null,
  };
}
