import express, { type Request, type RequestHandler, type Response, Router } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { Histogram } from 'prom-client';
import { MINUTE } from '../../../domain/time';
import { tooMany } from '../errors';
import type { Core } from '../services';
import type { Access, Authoriser, Callers } from './access';
import type { Method, Route } from './route';

const callerOf = (response: Response): Callers[Access] => response.locals.caller;

/** The caller's address; for IPv6, its whole subnet. */
export const clientAddress = (request: Request): string => ipKeyGenerator(request.ip ?? '');

/** Every call is timed, authorised and counted before its body is read. */
export function mountApi(core: Core, routes: Route[], authorise: Authoriser): Router {
  const router = Router();
  const latency = new Histogram({
    name: 'roadstead_http_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5],
    registers: [core.metrics],
  });
  const limitRate = rateLimit({
    windowMs: MINUTE,
    limit: core.settings.RATE_LIMIT_PER_MINUTE,
    legacyHeaders: false,
    standardHeaders: 'draft-7',
    validate: false,
    keyGenerator: (request, response) => callerOf(response)?.userId ?? clientAddress(request),
    handler: (_request, _response, next) => next(tooMany('Too many requests. Wait a minute.')),
  });

  for (const route of routes) {
    const admit: RequestHandler = async (request, response, next) => {
      const stopTimer = latency.startTimer({ route: `${route.method} ${route.path}` });
      response.on('finish', () => stopTimer({ status: response.statusCode }));
      response.set('Cache-Control', 'no-store');
      response.locals.caller = await authorise(request, route);
      next();
    };
    const readBody = route.body ? [express.json({ limit: `${route.bodyLimitMb ?? 1}mb` })] : [];
    const answer: RequestHandler = async (request, response) => {
      const result = await route.handle(callerOf(response), request, response);
      if (route.gives) return;
      if (result === undefined) response.status(204).end();
      else response.json(result);
    };
    const method = route.method.toLowerCase() as Lowercase<Method>;
    router[method](route.path, admit, limitRate, ...readBody, answer);
  }
  return router;
}
