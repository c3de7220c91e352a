import * as z from 'zod';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import { portDetailSchema, portSchema } from '../../../domain/ports/port';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import type { Services } from '../services';
import { describePort } from './describe';
import { requirePort } from './directory';
import { learningJob } from './learning';
import { slicePage } from './paging';

export const portParamsSchema = z.object({
  locode: z.string().describe("Any of the port's codes"),
});

export function portsFeature(services: Services): Feature {
  const { ports } = services;
  const routes = [
    route(
      'GET /ports/search',
      {
        summary: 'Ports by name, code or country, best match first',
        access: 'user',
        query: pageQuerySchema.extend({ q: z.string().max(200).default('') }),
        answer: pageOf(portSchema),
      },
      ({ query }) => slicePage(ports.search(query.q), query.cursor, port => port),
    ),

    route(
      'GET /ports/:locode',
      {
        summary: 'A port, with its terminals and areas',
        access: 'user',
        params: portParamsSchema,
        answer: portDetailSchema,
      },
      ({ params }) => describePort(ports, requirePort(ports, params.locode)),
    ),
  ];
  return { routes, jobs: [learningJob(services)] };
}
