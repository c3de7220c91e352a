import * as z from 'zod';
import { timeSchema } from '../../../domain/input';
import { pageOf } from '../../../domain/paging';
import { notFound } from '../../core/errors';
import { route } from '../../core/http/route';
import { type Job, queueJob } from '../../core/jobs';
import type { Feature } from '../../core/services';
import type { Services } from '../services';
import { type DailySource, hostsOf, parseDailySources } from './dailySources';
import { lastReading } from './queries';
import { isDue, refresh } from './refresh';

const sourceSchema = z.object({
  kind: z.string(),
  hosts: z.string(),
  triedAt: timeSchema.nullable(),
  succeededAt: timeSchema.nullable(),
  failure: z.string().nullable().describe('Why the last try failed'),
});

export function sourcesFeature(services: Services): Feature {
  const { db, settings } = services;
  const sources = parseDailySources(settings.DAILY_SOURCES);
  const stopping = new AbortController();

  const describe = async (source: DailySource) => ({
    kind: source.kind,
    hosts: hostsOf(source),
    ...(await lastReading(db, source)),
  });

  const job: Job = {
    name: 'read_daily_sources',
    schedule: '17 * * * *',
    async run(_payload, { abortSignal }) {
      await Promise.all(
        sources.map(async source => {
          if (await isDue(services, source)) await refresh(services, source, abortSignal);
        }),
      );
    },
  };

  const routes = [
    route(
      'GET /operator/sources',
      {
        summary: 'When each daily source was last read, and why it failed',
        access: 'operator',
        answer: pageOf(sourceSchema),
      },
      async () => ({ items: await Promise.all(sources.map(describe)), next: null }),
    ),

    route(
      'POST /operator/sources/:kind/refresh',
      {
        summary: 'Read a daily source now',
        access: 'operator',
        params: z.object({ kind: z.string() }),
        answer: sourceSchema,
      },
      async ({ params }) => {
        const source = sources.find(({ kind }) => kind === params.kind);
        if (!source) throw notFound('Daily source');
        await refresh(services, source, stopping.signal);
        return describe(source);
      },
    ),
  ];

  if (sources.length === 0) return { routes };
  return { routes, jobs: [job], start: () => queueJob(db, job.name), stop: () => stopping.abort() };
}
