import { idSchema } from '../../../domain/input';
import type { List, ListChange, ListType, NewList } from '../../../domain/lists';
import { type Db, execute, maybeRow, row, rows } from '../../core/database';
import type { Member } from '../../core/http/access';
import { PAGE_LIMIT } from '../../core/paging';

const COLUMNS = `id, team_id AS "teamId", type, name, colour, show_on_map AS "showOnMap",
  item_count AS "itemCount", created_by AS "createdBy", updated_at AS "updatedAt"`;

const columns = (withItems: boolean) =>
  withItems
    ? `${COLUMNS}, to_json(ARRAY(
         SELECT item_id FROM list_items WHERE list_id = lists.id ORDER BY position)) AS "itemIds"`
    : COLUMNS;

export async function findList(db: Db, teamId: string, listId: string, withItems = false) {
  if (!idSchema.safeParse(listId).success) return undefined;
  return maybeRow<List>(
    db,
    `SELECT ${columns(withItems)} FROM lists WHERE team_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [teamId, listId],
  );
}

export interface ListFilter {
  type?: ListType;
  holding?: string;
  withItems: boolean;
  after?: [name: string, id: string];
}

export const listLists = (
  db: Db,
  teamId: string,
  { type, holding, withItems, after }: ListFilter,
) =>
  rows<List>(
    db,
    `SELECT ${columns(withItems)} FROM lists
     WHERE team_id = $1 AND deleted_at IS NULL AND ($2::text IS NULL OR type = $2)
       AND ($3::text IS NULL OR id IN (SELECT list_id FROM list_items WHERE item_id = $3))
       AND ($4::text IS NULL OR (lower(name), id) > (lower($4), $5))
     ORDER BY lower(name), id LIMIT ${PAGE_LIMIT}`,
    [teamId, type, holding, after?.[0], after?.[1]],
  );

/** The lists that are map layers, with their items. */
export const listsOnMap = (db: Db, teamId: string) =>
  rows<Required<List>>(
    db,
    `SELECT ${columns(true)} FROM lists
     WHERE team_id = $1 AND deleted_at IS NULL AND show_on_map ORDER BY lower(name), id`,
    [teamId],
  );

export const insertList = (db: Db, { teamId, userId }: Member, list: NewList) =>
  row<List>(
    db,
    `INSERT INTO lists (team_id, created_by, type, name, colour, show_on_map)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${COLUMNS}`,
    [teamId, userId, list.type, list.name, list.colour, list.showOnMap],
  );

export const updateList = (db: Db, listId: string, { name, colour, showOnMap }: ListChange) =>
  execute(
    db,
    `UPDATE lists SET name = coalesce($2, name), colour = coalesce($3, colour),
       show_on_map = coalesce($4, show_on_map), updated_at = now()
     WHERE id = $1`,
    [listId, name, colour, showOnMap],
  );

export const deleteList = (db: Db, listId: string) =>
  execute(
    db,
    `WITH emptied AS (DELETE FROM list_items WHERE list_id = $1)
     UPDATE lists SET deleted_at = now(), item_count = 0 WHERE id = $1`,
    [listId],
  );

export const addItems = (db: Db, listId: string, itemIds: string[]) =>
  execute(
    db,
    `WITH list AS (SELECT id FROM lists WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE),
     added AS (
       INSERT INTO list_items (list_id, item_id)
       SELECT list.id, item FROM list, unnest($2::text[]) WITH ORDINALITY AS given (item, place)
       ORDER BY place ON CONFLICT DO NOTHING RETURNING 1)
     UPDATE lists SET item_count = item_count + (SELECT count(*) FROM added), updated_at = now()
     WHERE id = $1`,
    [listId, itemIds],
  );

export const removeItem = (db: Db, listId: string, itemId: string) =>
  execute(
    db,
    `WITH removed AS (DELETE FROM list_items WHERE list_id = $1 AND item_id = $2 RETURNING 1)
     UPDATE lists SET item_count = item_count - (SELECT count(*) FROM removed), updated_at = now()
     WHERE id = $1`,
    [listId, itemId],
  );

/** A page of items, in the order in which they were added. */
export const listItems = (db: Db, listId: string, afterPosition: number) =>
  rows<{ id: string; position: number }>(
    db,
    `SELECT item_id AS id, position FROM list_items
     WHERE list_id = $1 AND position > $2 ORDER BY position LIMIT ${PAGE_LIMIT}`,
    [listId, afterPosition],
  );
