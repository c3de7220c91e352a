import { gradeSchema } from '../../../domain/bunkers/grades';
import { newQuoteSchema, quoteSchema } from '../../../domain/costs/teamFigures';
import { pageOf } from '../../../domain/paging';
import { invalid } from '../../core/errors';
import { type Route, route } from '../../core/http/route';
import { requirePort } from '../../maritime/ports/directory';
import { portParamsSchema } from '../../maritime/ports/routes';
import type { Services } from '../../maritime/services';
import { isInFuture } from '../../maritime/sources/limits';
import { deleteQuote, listQuotes, saveQuote } from './queries';

const gradeParams = portParamsSchema.extend({ grade: gradeSchema });

export const quoteRoutes = ({ db, now, ports, rooms }: Services): Route[] => [
  route(
    'GET /ports/:locode/quotes',
    {
      summary: "The team's own bunker quotes at a port",
      access: 'member',
      params: portParamsSchema,
      answer: pageOf(quoteSchema),
    },
    async ({ caller, params }) => ({
      items: await listQuotes(db, caller.teamId, requirePort(ports, params.locode).locode),
      next: null,
    }),
  ),

  route(
    'PUT /ports/:locode/quotes/:grade',
    {
      summary: "Set the team's quote for a grade",
      access: 'member',
      params: gradeParams,
      body: newQuoteSchema,
      answer: quoteSchema,
    },
    async ({ caller, params, body }) => {
      const { locode } = requirePort(ports, params.locode);
      if (isInFuture(Date.parse(body.date), now())) throw invalid('That date is in the future');
      const quote = await saveQuote(db, caller.teamId, { ...body, locode, grade: params.grade });
      rooms.toTeam(caller.teamId, 'cost:changed', {});
      return quote;
    },
  ),

  route(
    'DELETE /ports/:locode/quotes/:grade',
    { summary: "Remove the team's quote for a grade", access: 'member', params: gradeParams },
    async ({ caller, params }) => {
      await deleteQuote(db, caller.teamId, requirePort(ports, params.locode).locode, params.grade);
      rooms.toTeam(caller.teamId, 'cost:changed', {});
    },
  ),
];
