import type { List, ListType } from '../../../domain/lists';
import type { Db } from '../../core/database';
import { invalid, notFound } from '../../core/errors';
import type { Core } from '../../core/services';
import type { Services } from '../../maritime/services';
import { findPublicSubject } from '../subjects';
import { findList } from './queries';

/** The signal sent, with "teamId listId", when a list or its items have changed. */
export const LIST_CHANGED = 'list';

export async function announceList(
  { signals, rooms }: Core,
  { id, teamId }: Pick<List, 'id' | 'teamId'>,
): Promise<void> {
  await signals.send(LIST_CHANGED, `${teamId} ${id}`);
  rooms.toTeam(teamId, 'list:changed', { id });
}

export async function requireList(db: Db, teamId: string, listId: string, withItems = false) {
  const list = await findList(db, teamId, listId, withItems);
  if (!list) throw notFound('List');
  return list;
}

/** The ids under which items are stored. One that names nothing refuses them all. */
export const storedItemIds = (services: Services, type: ListType, given: string[]): string[] =>
  given.map(subjectId => {
    const found = findPublicSubject(services, { subjectType: type, subjectId });
    if (!found) throw invalid(`No ${type} is known as "${subjectId}"`, 'unknown_item');
    return found.subjectId;
  });
