import * as z from 'zod';
import type { List, ListItem, ListItemsQuery } from '../../../domain/lists';
import { type Page, PAGE_SIZE } from '../../../domain/paging';
import { PAGE_LIMIT, readCursor, toPage } from '../../core/paging';
import { sortIndexes } from '../../core/sorting';
import { mapInSlices } from '../../core/timeSlices';
import type { Services } from '../../maritime/services';
import { itemDescriber } from './items';
import { requireList } from './lists';
import { listItems } from './queries';
import { createSortValueReader } from './sortValues';

const collator = new Intl.Collator('en', { numeric: true });

/** A list's first `limit` ids in the requested order, with unknown values last in either direction. */
export async function getOrderedIds(
  services: Services,
  list: List,
  { sort, order }: Pick<ListItemsQuery, 'sort' | 'order'>,
  limit = Infinity,
) {
  const { itemIds = [] } = await requireList(services.db, list.teamId, list.id, true);
  if (!sort) return itemIds.slice(0, limit);
  const values = await mapInSlices(itemIds, await createSortValueReader(services, list, sort));
  const indexes = sortIndexes(values, {
    order,
    limit,
    compareValues: (a, b) =>
      typeof a === 'number' ? a - Number(b) : collator.compare(a, String(b)),
    compareTies: (indexA, indexB) => indexA - indexB,
  });
  return indexes.map(index => itemIds[index]);
}

async function idPage(services: Services, list: List, query: ListItemsQuery) {
  const after = readCursor(query.cursor, z.int().min(0)) ?? 0;
  if (query.sort) {
    const ids = await getOrderedIds(services, list, query, after + PAGE_LIMIT);
    return toPage(ids.slice(after), () => after + PAGE_SIZE);
  }
  const { items, next } = toPage(
    await listItems(services.db, list.id, after),
    last => last.position,
  );
  return { items: items.map(item => item.id), next };
}

export async function itemPage(
  services: Services,
  list: List,
  query: ListItemsQuery,
): Promise<Page<ListItem>> {
  const { items: ids, next } = await idPage(services, list, query);
  const describe = await itemDescriber(services, list.teamId, list.type, ids);
  return { items: await mapInSlices(ids, id => describe(id, query)), next };
}
