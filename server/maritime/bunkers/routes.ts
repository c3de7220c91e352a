import * as z from 'zod';
import {
  type NewPrices,
  newPricesSchema,
  pastPriceSchema,
  portPricesSchema,
} from '../../../domain/bunkers/prices';
import { distanceNm } from '../../../domain/geo';
import { pageOf } from '../../../domain/paging';
import type { Port } from '../../../domain/ports/port';
import { invalid } from '../../core/errors';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import { requirePort } from '../ports/directory';
import { portParamsSchema } from '../ports/routes';
import type { Services } from '../services';
import { importUpload, UPLOAD } from '../sources/importStreams';
import { isInFuture } from '../sources/limits';
import { createBunkerImporter } from './importer';
import * as queries from './queries';

export function bunkersFeature(services: Services): Feature {
  const { db, now, ports, rooms, signals } = services;
  signals.on(queries.PRICES_CHANGED, () => rooms.toEveryone('bunker:changed', {}));

  async function nearestPriced(port: Port) {
    const priced = await queries.pricedLocodes(db);
    if (priced.size === 0) return null;
    const [found] = ports.nearest(port, 1, ({ locode }) => priced.has(locode));
    return found
      ? { locode: found.locode, name: found.name, distanceNm: distanceNm(port, found) }
      : null;
  }

  function entriesOf({ source, items }: NewPrices): queries.PriceEntry[] {
    const entries = items.flatMap(({ forward, ...spot }) => {
      const locode = ports.find(spot.locode)?.locode;
      if (!locode) throw invalid(`${spot.locode} is not a known port. Nothing was stored.`);
      if (isInFuture(Date.parse(spot.date), now())) throw invalid(`${spot.date} is in the future`);
      return [{ month: queries.SPOT }, ...forward].map(due => ({
        ...spot,
        ...due,
        locode,
        source,
      }));
    });
    if (new Set(entries.map(queries.keyOf)).size === entries.length) return entries;
    throw invalid('Two prices are for the same port, grade, date and month. Nothing was stored.');
  }

  const routes = [
    route(
      'GET /ports/:locode/bunkers',
      {
        summary: 'The latest price of each grade at a port',
        access: 'user',
        params: portParamsSchema,
        answer: portPricesSchema,
      },
      async ({ params }) => {
        const port = requirePort(ports, params.locode);
        const items = await queries.latestPrices(db, port.locode);
        return { items, next: null, nearest: items.length > 0 ? null : await nearestPriced(port) };
      },
    ),

    route(
      'GET /ports/:locode/bunkers/history',
      {
        summary: "A year of a port's spot prices, unpaged",
        access: 'user',
        params: portParamsSchema,
        answer: pageOf(pastPriceSchema),
      },
      async ({ params }) => ({
        items: await queries.pastPrices(db, requirePort(ports, params.locode).locode),
        next: null,
      }),
    ),

    route(
      'POST /operator/bunkers',
      {
        summary: 'Add prices, or correct those of the same day',
        access: 'operator',
        body: newPricesSchema,
        bodyLimitMb: 16,
        answer: z.object({ stored: z.number() }),
      },
      async ({ body }) => {
        const entries = entriesOf(body);
        await queries.savePrices(db, entries);
        return { stored: entries.length };
      },
    ),

    route(
      'POST /operator/bunkers/file',
      { summary: 'Add the prices of the CSV or XLSX file in the body', ...UPLOAD },
      call => importUpload(services, createBunkerImporter(services.ports), call),
    ),
  ];
  return { routes };
}
