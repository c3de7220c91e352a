import * as z from 'zod';
import { timeSchema } from '../../../domain/input';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import { portCallSchema } from '../../../domain/ports/calls';
import { trafficQuerySchema, trafficSchema } from '../../../domain/ports/traffic';
import { route } from '../../core/http/route';
import { readCursor, toPage } from '../../core/paging';
import { sendCsv } from '../../core/tables';
import { requirePort } from '../ports/directory';
import { portParamsSchema } from '../ports/routes';
import type { Services, WatchingFeature } from '../services';
import { requireVessel } from '../vessels/describe';
import { describeCall } from './describe';
import { listCalls } from './queries';
import { readTraffic } from './traffic';
import { TRAFFIC_COLUMNS, trafficLines } from './trafficCsv';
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

    route(
      'GET /ports/:locode/traffic',
      {
        summary: "The ships at a port's berths or anchorages, or its departures of 7 days",
        access: 'user',
        params: portParamsSchema,
        query: trafficQuerySchema,
        answer: trafficSchema,
      },
      ({ params, query }) => readTraffic(services, requirePort(ports, params.locode), query),
    ),

    route(
      'GET /ports/:locode/traffic.csv',
      {
        summary: "The whole of a port's traffic as a table",
        access: 'user',
        params: portParamsSchema,
        gives: 'text/csv',
      },
      ({ params, response }) => {
        const port = requirePort(ports, params.locode);
        const lines = trafficLines(services, port);
        return sendCsv(response, `${port.name} traffic`, TRAFFIC_COLUMNS, lines);
      },
    ),
  ];
  return { routes, watcher: watchCalls(ports) };
}
