import express from 'express';
import { once } from 'node:events';
import sharp from 'sharp';
import { positionSentence, staticSentence } from '../../dev/nmea';
import { MINUTE } from '../../domain/time';
import { segmentColour } from '../../domain/vessels/segments';
import { INKS } from '../../src/map/inks';
import { button, DESKTOP, expect, expectAccessible, shown, test } from '../support/browser';
import { drawnCamera, expectDrawn, mapAt, pixelOf, tapMap } from '../support/map';

const RED = segmentColour('Tanker');
const tanker = (name, number, lat, lon) => ({
  name,
  lat,
  lon,
  mmsi: 538000000 + number,
  shipType: 80,
  sogKn: 12,
  cogDeg: 90,
});
const report = (roadstead, ...ships) =>
  roadstead.hear(...ships.flatMap(ship => [staticSentence(ship), positionSentence(ship)]));

test('an analyst finds a ship, follows her across 180° and opens her neighbour', async ({
  roadstead,
  open,
}) => {
  const page = await open(await roadstead.admin(), '/app/', DESKTOP);
  await expect(shown(page, 'No vessels yet')).toBeVisible();
  const [ship, neighbour] = [
    tanker('DATELINE', 1, -20, 179.97),
    tanker('NEIGHBOUR', 2, -20.6, -179),
  ];
  await report(roadstead, ship, neighbour);

  await page.getByRole('searchbox', { name: 'Find a vessel or port' }).fill('dateline');
  await page.getByRole('button', { name: 'DATELINE' }).click();
  await expect.poll(() => drawnCamera(page)).toMatchObject({ lat: -20, zoom: 6 });
  await expectDrawn(page, ship, RED);

  const moved = { ...ship, lon: -179.75 };
  roadstead.clock.advance(80 * MINUTE);
  await report(roadstead, moved);
  await expectDrawn(page, moved, RED);
  await expectDrawn(page, ship, RED, false);

  const { x, y } = await pixelOf(page, neighbour);
  await page.mouse.move(x, y);
  await expect(page.getByRole('tooltip')).toContainText(/NEIGHBOUR.*12\.0 kn/s);
  await tapMap(page, neighbour);
  await expect(page.getByRole('heading', { name: 'NEIGHBOUR' })).toBeVisible();
  expect(await drawnCamera(page)).toMatchObject({ lat: -20, zoom: 6 });
});

test('with no server the map opens where it was left, with a coastline (B53)', async ({
  roadstead,
  open,
}) => {
  const ship = tanker('KEPT', 1, 20, -22);
  const tenerife = { lat: 28.25, lon: -16.6 };
  const sahara = { lat: 25, lon: -12.8 };
  await report(roadstead, ship);
  const page = await open(await roadstead.admin(), mapAt({ lat: 22, lon: -18 }, 2.5));
  await button(page, 'Zoom in').click();
  await expect(page).toHaveURL(/at=22%2C-18%2C3\.5/);
  await expectDrawn(page, ship, RED);
  await expectAccessible(page);

  // Routing also turns off the browser's cache of tiles.
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.routeWebSocket(/socket/, socket => socket.close());
  await page.goto('/app/');
  await expect(shown(page, /^Data as of \d\d:\d\d/)).toBeVisible();
  await expectDrawn(page, ship, RED);
  await expectDrawn(page, sahara, INKS.light.land);

  await page.unrouteAll();
  await expect(shown(page, /^Data as of/)).toBeHidden();
  await expectDrawn(page, tenerife, INKS.light.land);
});

test('a browser without WebGL is told so, and can still search', async ({ roadstead, open }) => {
  const page = await open(await roadstead.admin(), '/health');
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/app/');
  await expect(shown(page, 'This browser cannot draw the map')).toBeVisible();
  await page.getByRole('searchbox').fill('rotterdam');
  await expect(shown(page, 'NLRTM')).toBeVisible();
});

test.describe('with a map provider', () => {
  const HARBOUR_DETAIL = '#F0C419';
  const withProvider = test.extend({
    // eslint-disable-next-line no-empty-pattern
    provider: async ({}, use) => {
      const create = { width: 256, height: 256, channels: 3, background: HARBOUR_DETAIL };
      const tile = await sharp({ create }).png().toBuffer();
      const provider = { address: '', status: 200, headers: [] };
      const http = express()
        .use((request, response) => {
          provider.headers.push(JSON.stringify(request.headers));
          response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
          if (request.path !== '/style.json')
            return response.status(provider.status).type('png').send(tile);
          response.json({
            version: 8,
            sources: { land: { type: 'raster', tiles: [`${provider.address}/{z}/{x}/{y}`] } },
            layers: [
              { id: 'water', type: 'background', paint: { 'background-color': 'black' } },
              { id: 'land', type: 'raster', source: 'land' },
            ],
          });
        })
        .listen(0, '127.0.0.1');
      await once(http, 'listening');
      provider.address = `http://127.0.0.1:${http.address().port}`;
      await use(provider);
      http.close().closeAllConnections();
    },
    settings: ({ provider }, use) => use({ MAP_STYLE_URL: `${provider.address}/style.json` }),
  });

  withProvider(
    'it never gets our token, and our map shows when it refuses (B60)',
    async ({ roadstead, open, provider }) => {
      const [ship, sea] = [tanker('STEADY', 1, 55, 3), { lat: 55.1, lon: 3 }];
      await report(roadstead, ship);
      const page = await open(await roadstead.admin(), mapAt(ship, 8));
      await expectDrawn(page, sea, HARBOUR_DETAIL);

      provider.status = 403;
      await button(page, 'Zoom in').click();
      await expectDrawn(page, sea, INKS.light.water);
      await expectDrawn(page, ship, RED);
      expect(provider.headers.join()).not.toMatch(/authorization|bearer|x-team/i);

      await button(page, 'Layers').click();
      await page.getByRole('radio', { name: 'Dark' }).click();
      await page.reload();
      await expectDrawn(page, sea, INKS.dark.water);
    },
  );
});

test('the last vessel of a 40,000-vessel list is drawn', async ({ roadstead, open }) => {
  const colour = '#6A1B9A';
  const lastPosition = { lat: 30, lon: -40 };
  const vessels = Array.from({ length: 40_000 }, (_, index) => [`v${index}`, -80, 30, 0, 0, 0]);
  vessels.push(['v40000', lastPosition.lon, lastPosition.lat, 0, 0, 0]);
  const lists = [{ id: 'all', name: 'All', colour, vessels, ports: [] }];

  const page = await open(await roadstead.admin(), '/health');
  await page.route('**/map/lists?*', route =>
    route.fulfill({ json: { lists }, headers: { 'x-roadstead': '1' } }),
  );
  await page.goto(mapAt(lastPosition, 2.5));
  await expectDrawn(page, lastPosition, colour);
});
