import type { RequestHandler } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Registry } from 'prom-client';
import { HOUR, SECOND } from '../domain/time';
import { OperatorError } from './core/errors';
import { createAuthoriser } from './core/http/access';
import { mountApi } from './core/http/api';
import { createApp } from './core/http/app';
import { openApiRoute } from './core/http/openApi';
import type { Route } from './core/http/route';
import { createHttpServer } from './core/http/server';
import { runJobs } from './core/jobs';
import { migrate } from './core/migrate';
import { openRooms } from './core/rooms';
import type { Core } from './core/services';
import type { Settings } from './core/settings';
import { openSignals } from './core/signals';
import { createFeatures } from './features';
import { openLayers } from './maritime/layers/layerIndex';
import { openPorts } from './maritime/ports/directory';
import { openRouter, type SeaRouter } from './maritime/routing/router';
import type { Services } from './maritime/services';
import { openFleet } from './maritime/tracking/fleet';
import { VesselIndex } from './maritime/vessels/vesselIndex';
import { createCachedGate } from './team/accounts/sessionCache';
import { ACCESS_CHANGED, createGate } from './team/accounts/sessions';
import { filterByFields } from './team/fields/filter';

export interface Parts extends Pick<Core, 'settings' | 'log' | 'db' | 'mailer' | 'media' | 'now'> {
  /** Answers everything under /app. */
  webApp: RequestHandler;
  http?: Server;
  router?: SeaRouter;
}

export interface RunningServer {
  address: string;
  services: Services;
  routes: Route[];
  /** Finishes the work in hand, then closes the pool. */
  stop(): Promise<void>;
}

async function listen(http: Server, { HOST, PORT }: Settings): Promise<string> {
  // Room for a large document on a slow link, and for a proxy's idle connections.
  http.requestTimeout = HOUR;
  http.keepAliveTimeout = 65 * SECOND;
  await once(http.listen(PORT, HOST), 'listening').catch((error: Error) => {
    throw new OperatorError(`Cannot listen (${error.message}). Check HOST and PORT.`);
  });
  const { port } = http.address() as AddressInfo;
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`;
}

export async function start(parts: Parts): Promise<RunningServer> {
  const { webApp, http: givenHttp, router, ...given } = parts;
  const { settings, db, log, now } = given;
  await migrate(db, log);

  const gate = createGate(db, now);
  const signals = await openSignals(db, log);
  const rooms = openRooms(db, gate, log);
  signals.on(ACCESS_CHANGED, rooms.review);
  const core: Core = { ...given, rooms, signals, metrics: new Registry() };
  const [fleet, seaRouter, ports, layers] = await Promise.all([
    openFleet(core),
    router ?? openRouter(settings.CACHE_DIR, log),
    openPorts(core),
    openLayers(core),
  ]);
  const services: Services = {
    ...core,
    router: seaRouter,
    ports,
    layers,
    fleet,
    vesselIndex: new VesselIndex(fleet),
    teamFilter: filterByFields(db),
  };

  const features = await createFeatures(services);
  const routes = features.flatMap(feature => feature.routes);
  routes.push(openApiRoute([...routes], settings.PUBLIC_URL));
  const cachedGate = createCachedGate(gate, core);
  const api = mountApi(core, routes, createAuthoriser(gate, cachedGate, settings.OPERATOR_TOKEN));
  const app = createApp(core, api, webApp);
  const http = givenHttp ?? createHttpServer(app);
  http.on('request', app);
  rooms.attach(http);
  for (const feature of features) await feature.start?.();
  const address = await listen(http, settings);
  const stopJobs = await runJobs(
    db,
    log,
    features.flatMap(feature => feature.jobs ?? []),
  );

  async function stop() {
    const cutOff = setTimeout(() => http.closeAllConnections(), 5 * SECOND);
    const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
    await Promise.all([rooms.close(), stopJobs()]);
    clearTimeout(cutOff);
    clearInterval(closeIdle);
    for (const feature of features.toReversed()) await feature.stop?.();
    signals.close();
    await db.end();
  }
  return { address, services, routes, stop };
}
