import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';
import * as z from 'zod';
import { timeSchema } from '../../../domain/input';
import { isoTimeOrNull } from '../../../domain/time';
import { Refusal } from '../../core/errors';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import type { Services } from '../services';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  feedSilentSince: timeSchema.nullable(),
});

const processMetrics = new Registry();
collectDefaultMetrics({ register: processMetrics });

function registerGauges({ metrics, rooms, fleet, db }: Services) {
  const gauges: [name: string, help: string, read: () => number][] = [
    ['roadstead_socket_clients', 'Connected clients', rooms.clientCount],
    ['roadstead_vessels', 'Known vessels', () => fleet.all().length],
    ['roadstead_database_waiting', 'Queries waiting for a connection', () => db.waitingCount],
  ];
  for (const [name, help, read] of gauges) {
    new Gauge({
      name,
      help,
      registers: [metrics],
      collect() {
        this.set(read());
      },
    });
  }
}

export function healthFeature(services: Services): Feature {
  const { db, fleet, metrics } = services;
  registerGauges(services);

  function health(): z.infer<typeof healthSchema> {
    const feedSilentSince = isoTimeOrNull(fleet.silentSince());
    return { status: feedSilentSince ? 'degraded' : 'ok', feedSilentSince };
  }

  const routes = [
    route(
      'GET /health',
      {
        summary: 'Whether the process serves, and whether AIS arrives',
        access: 'public',
        answer: healthSchema,
      },
      health,
    ),

    route(
      'GET /health/ready',
      {
        summary: 'The same, or 503 while the database is out of reach',
        access: 'public',
        answer: healthSchema,
      },
      () =>
        db.query('SELECT').then(health, () => {
          throw new Refusal(503, 'unavailable', 'The database is out of reach');
        }),
    ),

    route(
      'GET /operator/metrics',
      { summary: 'Prometheus metrics of this process', access: 'operator', gives: 'text/plain' },
      async ({ response }) => {
        const text = await Registry.merge([metrics, processMetrics]).metrics();
        response.type(metrics.contentType).send(text);
      },
    ),
  ];
  return { routes };
}
