import * as z from 'zod';
import { timeSchema } from '../../../domain/input';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import { portCallSchema } from '../../../domain/ports/calls';
import { route } from '../../core/http/route';
import { readCursor, toPage } from '../../core/paging';
import type { Services, WatchingFeature } from '../services';
import { requireVessel } from '../vessels/describe';
import { describeCall } from './describe';
import { listCalls } from './queries';
import { watchCalls } from './watcher';

export async function callsFeature(services: Services): Promise<WatchingFeature> {
  const { db, fleet, ports } = services;
  const routes = [
    route(
      'GET /vessels/:imo/port-calls',
      {
        summary: "A vessel's port calls, newest first",
        access: 'user',
        params: z.object({ imo: z.string() }),
        query: pageQuerySchema,
        answer: pageOf(portCallSchema),
      },
      async ({ params, query }) => {
        const vessel = requireVessel(fleet, params.imo);
        const stored = await listCalls(db, vessel.key, readCursor(query.cursor, timeSchema));
        const calls = stored.map(call => describeCall(ports, vessel, call));
        return toPage(calls, last => last.arrivedAt);
      },
    ),
  ];
  return { routes, watcher: watchCalls(ports) };
}
