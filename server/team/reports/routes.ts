import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import * as z from 'zod';
import { callReportSchema } from '../../../domain/callReport';
import { timeSchema } from '../../../domain/input';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import { compileReport } from './compile';
import { reportPage } from './page';

const ofVisit = {
  access: 'member',
  params: z.object({ imo: z.string().max(64), visitAt: timeSchema }),
  query: z.object({
    portNotes: z.stringbool().default(false).describe("Adds the port's notes from the same time"),
  }),
} as const;

export function reportsFeature(services: Services): Feature {
  const routes = [
    route(
      'GET /vessels/:imo/visits/:visitAt/report',
      { ...ofVisit, summary: "A visit's times, notes and tasks", answer: callReportSchema },
      ({ caller, params, query }) =>
        compileReport(services, caller.teamId, { ...params, ...query }),
    ),

    route(
      'GET /vessels/:imo/visits/:visitAt/report.html',
      { ...ofVisit, summary: 'The port call report as one printable page', gives: 'text/html' },
      async ({ caller, params, query, response }) => {
        const report = await compileReport(services, caller.teamId, { ...params, ...query });
        await pipeline(Readable.from(reportPage(report, services.media)), response.type('html'));
      },
    ),
  ];
  return { routes };
}
