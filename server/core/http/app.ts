import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { constants } from 'node:zlib';
import { notFound } from '../errors';
import type { Core } from '../services';
import type { Settings } from '../settings';
import { answerFailures } from './failures';

function securityHeaders(settings: Settings): RequestHandler {
  const https = settings.PUBLIC_URL.startsWith('https:');
  // A provider's style names further hosts of its own, so its whole scheme is let through.
  const providers = [
    settings.MAP_STYLE_URL,
    settings.MAP_DARK_STYLE_URL,
    settings.SATELLITE_TILES_URL,
  ]
    .filter(url => url !== undefined)
    .map(url => (url.startsWith('https:') ? 'https:' : 'http:'));
  return helmet({
    strictTransportSecurity: https,
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', ...providers],
        imgSrc: ["'self'", 'blob:', 'data:', ...providers],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
}

/** Lets the app tell our answers from those of a proxy or a Wi-Fi portal. */
const markAsOurs: RequestHandler = (_request, response, next) => {
  response.set('X-Roadstead', '1');
  next();
};

export function createApp(core: Core, api: RequestHandler, webApp: RequestHandler): Express {
  const app = express();
  app.set('trust proxy', core.settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(securityHeaders(core.settings));
  app.use(markAsOurs);
  app.use(compression({ level: 4, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } } }));
  app.get(/^\/(app)?$/, (_request, response) => response.redirect('/app/'));
  app.use(api);
  app.use('/app', webApp);
  app.use((_request, _response, next) => next(notFound('Address')));
  app.use(answerFailures(core.log));
  return app;
}
