import * as z from 'zod';
import { idParamsSchema, idSchema } from '../../../domain/input';
import {
  type List,
  listChangeSchema,
  listItemIdsSchema,
  listItemSchema,
  listItemsQuerySchema,
  listSchema,
  newListSchema,
} from '../../../domain/lists';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import { inTransaction } from '../../core/database';
import { forbidden } from '../../core/errors';
import type { Member } from '../../core/http/access';
import { route } from '../../core/http/route';
import { readCursor, toPage } from '../../core/paging';
import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import { findPublicSubject } from '../subjects';
import { itemPage } from './itemPages';
import { announceList, requireList, storedItemIds } from './lists';
import * as queries from './queries';

const ITEMS_LIMIT_MB = 16;
const itemsQuery = z.object({ items: z.stringbool().default(true) });
const listsQuery = pageQuerySchema.extend({
  ...itemsQuery.shape,
  type: listSchema.shape.type.optional(),
  holding: z.string().max(64).optional().describe("Only lists with this vessel's id or locode"),
});

function checkOwner(caller: Member, list: List) {
  if (list.createdBy !== caller.userId && caller.role !== 'admin') {
    throw forbidden("Only the list's creator or an admin can rename or delete it");
  }
}

export function listsFeature(services: Services): Feature {
  const { db } = services;

  const routes = [
    route(
      'GET /lists',
      {
        summary: "The team's lists",
        access: 'member',
        query: listsQuery,
        answer: pageOf(listSchema),
      },
      async ({ caller, query }) => {
        const after = readCursor(query.cursor, z.tuple([z.string(), idSchema]));
        const filter = { ...query, withItems: query.items, after };
        const found = await queries.listLists(db, caller.teamId, filter);
        return toPage(found, last => [last.name, last.id]);
      },
    ),

    route(
      'POST /lists',
      {
        summary: 'Create a list',
        access: 'member',
        body: newListSchema,
        bodyLimitMb: ITEMS_LIMIT_MB,
        answer: listSchema,
      },
      async ({ caller, body }) => {
        const itemIds = storedItemIds(services, body.type, body.itemIds);
        const list = await inTransaction(db, async tx => {
          const { id } = await queries.insertList(tx, caller, body);
          await queries.addItems(tx, id, itemIds);
          return requireList(tx, caller.teamId, id, true);
        });
        await announceList(services, list);
        return list;
      },
    ),

    route(
      'GET /lists/:id',
      {
        summary: 'A list',
        access: 'member',
        params: idParamsSchema,
        query: itemsQuery,
        answer: listSchema,
      },
      ({ caller, params, query }) => requireList(db, caller.teamId, params.id, query.items),
    ),

    route(
      'PATCH /lists/:id',
      {
        summary: 'Rename or recolour a list, or switch its map layer',
        access: 'member',
        params: idParamsSchema,
        body: listChangeSchema,
        answer: listSchema,
      },
      async ({ caller, params, body }) => {
        const list = await requireList(db, caller.teamId, params.id);
        if (body.name || body.colour) checkOwner(caller, list);
        await queries.updateList(db, list.id, body);
        await announceList(services, list);
        return requireList(db, caller.teamId, list.id);
      },
    ),

    route(
      'DELETE /lists/:id',
      {
        summary: 'Delete a list. Its notes stay in the feed',
        access: 'member',
        params: idParamsSchema,
      },
      async ({ caller, params }) => {
        const list = await requireList(db, caller.teamId, params.id);
        checkOwner(caller, list);
        await queries.deleteList(db, list.id);
        await announceList(services, list);
      },
    ),

    route(
      'GET /lists/:id/items',
      {
        summary: "A list's vessels or ports, with the team's fields",
        access: 'member',
        params: idParamsSchema,
        query: listItemsQuerySchema,
        answer: pageOf(listItemSchema),
      },
      async ({ caller, params, query }) => {
        return itemPage(services, await requireList(db, caller.teamId, params.id), query);
      },
    ),

    route(
      'POST /lists/:id/items',
      {
        summary: 'Add items to a list',
        access: 'member',
        params: idParamsSchema,
        body: listItemIdsSchema,
        bodyLimitMb: ITEMS_LIMIT_MB,
      },
      async ({ caller, params, body }) => {
        const list = await requireList(db, caller.teamId, params.id);
        await queries.addItems(db, list.id, storedItemIds(services, list.type, body.itemIds));
        await announceList(services, list);
      },
    ),

    route(
      'DELETE /lists/:id/items/:itemId',
      {
        summary: 'Remove an item from a list',
        access: 'member',
        params: idParamsSchema.extend({ itemId: z.string().max(64) }),
      },
      async ({ caller, params }) => {
        const list = await requireList(db, caller.teamId, params.id);
        const item = { subjectType: list.type, subjectId: params.itemId };
        await queries.removeItem(
          db,
          list.id,
          (findPublicSubject(services, item) ?? item).subjectId,
        );
        await announceList(services, list);
      },
    ),
  ];
  return { routes };
}
