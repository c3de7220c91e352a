import {
  expectedQuerySchema,
  expectedSchema,
  queueSchema,
  reachQuerySchema,
  reachSchema,
} from '../../../domain/ports/arrivals';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import { requirePort } from '../ports/directory';
import { portParamsSchema } from '../ports/routes';
import type { Services } from '../services';
import { findExpected, findReach } from './arrivals';
import { readQueue } from './queue';

export function arrivalsFeature(services: Services): Feature {
  const { ports } = services;
  const routes = [
    route(
      'GET /ports/:locode/expected',
      {
        summary: 'The ships bound for a port, soonest first',
        access: 'user',
        params: portParamsSchema,
        query: expectedQuerySchema,
        answer: expectedSchema,
      },
      ({ params, query }) => findExpected(services, requirePort(ports, params.locode), query),
    ),

    route(
      'GET /ports/:locode/queue',
      {
        summary: 'The queue at anchor and the median wait, by segment',
        access: 'user',
        params: portParamsSchema,
        answer: queueSchema,
      },
      ({ params }) => readQueue(services, requirePort(ports, params.locode)),
    ),

    route(
      'GET /ports/:locode/reach',
      {
        summary: 'The ships that could be at a port by a given time, soonest first',
        access: 'viewer',
        params: portParamsSchema,
        query: reachQuerySchema,
        answer: reachSchema,
      },
      ({ caller, params, query }) =>
        findReach(services, caller.teamId, requirePort(ports, params.locode), query),
    ),
  ];
  return { routes };
}
