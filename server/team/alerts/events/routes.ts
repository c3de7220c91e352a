import * as z from 'zod';
import { alertEventSchema, markReadSchema } from '../../../../domain/alerts/events';
import { timeSchema } from '../../../../domain/input';
import { pageOf, pageQuerySchema } from '../../../../domain/paging';
import { type Route, route } from '../../../core/http/route';
import { readCursor, toPage } from '../../../core/paging';
import type { Core } from '../../../core/services';
import * as queries from './queries';

export const eventRoutes = ({ db, rooms }: Core): Route[] => [
  route(
    'GET /alerts/events',
    {
      summary: 'My alert events in this team, newest first',
      access: 'member',
      query: pageQuerySchema.extend({ unread: z.stringbool().default(false) }),
      answer: pageOf(alertEventSchema),
    },
    async ({ caller, query: { cursor, unread } }) => {
      const before = readCursor(cursor, z.tuple([timeSchema, z.int()]));
      const found = await queries.listEvents(db, caller, { unread, before });
      const { items, next } = toPage(found, last => [last.occurredAt, last.position]);
      return { items: items.map(({ position, ...event }) => event), next };
    },
  ),

  route(
    'GET /alerts/events/unread',
    {
      summary: 'How many of my events are unread',
      access: 'member',
      answer: z.object({ count: z.number() }),
    },
    ({ caller }) => queries.countUnread(db, caller),
  ),

  route(
    'POST /alerts/events/read',
    { summary: 'Mark events as read', access: 'member', body: markReadSchema },
    async ({ caller, body }) => {
      const changed = await queries.markRead(db, caller, body.ids);
      if (changed > 0) rooms.toUser(caller.userId, 'alert:read', { teamId: caller.teamId });
    },
  ),
];
