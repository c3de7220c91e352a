import * as z from 'zod';
import type { List, ListItem, ListItemsQuery } from '../../../domain/lists';
import { type Page, PAGE_SIZE } from '../../../domain/paging';
import { PAGE_LIMIT, readCursor, toPage } from '../../core/paging';
import { mapInTurns } from '../../core/tables/turns';
import type { Services } from '../../maritime/services';
import { itemDescriber, sortsByForecast, sortValue } from './items';
import { requireList } from './lists';
import { listItems } from './queries';

const collator = new Intl.Collator('en', { numeric: true });

/** All of a list's ids in the wanted order, with unknown values last whichever the direction. */
export async function orderedIds(
  services: Services,
  list: List,
  { sort, order }: Pick<ListItemsQuery, 'sort' | 'order'>,
) {
  const { itemIds = [] } = await requireList(services.db, list.teamId, list.id, true);
  if (!sort) return itemIds;
  const describe = await itemDescriber(services, list.teamId, list.type, itemIds);
  const wanted = { forecast: sortsByForecast(sort) };
  const valued = await mapInTurns(itemIds, id => ({
    id,
    value: sortValue(describe(id, wanted), sort),
  }));
  valued.sort(({ value: a }, { value: b }) => {
    if (a == null || b == null) return Number(a == null) - Number(b == null);
    const ascending = typeof a === 'number' ? a - Number(b) : collator.compare(a, String(b));
    return order === 'desc' ? -ascending : ascending;
  });
  return valued.map(({ id }) => id);
}

async function idPage(services: Services, list: List, query: ListItemsQuery) {
  const after = readCursor(query.cursor, z.int().min(0)) ?? 0;
  if (query.sort) {
    const ids = await orderedIds(services, list, query);
    return toPage(ids.slice(after, after + PAGE_LIMIT), () => after + PAGE_SIZE);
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
  return { items: await mapInTurns(ids, id => describe(id, query)), next };
}
