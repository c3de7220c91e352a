import { imoFrom, positionSentence, staticSentence } from '../../../../dev/nmea';
import { routeResultSchema } from '../../../../domain/routes/route';
import { DAY, HOUR, MINUTE } from '../../../../domain/time';
import { expect, test } from '../../../support/server';

const SAILING = { speedKn: 12, consumptionTPerDay: 30 };
const mmsi = 257000001;
const imo = imoFrom(963282);

test('routes between ports and positions come with their figures', async ({ roadstead }) => {
  const ada = await roadstead.person('Ada');
  const ends = { fromLocode: 'nl rtm', destLocode: 'SGSIN' };
  const result = await ada.post('/routes', { ...ends, ...SAILING, speedKn: '12,5', grade: 'MGO' });
  expect(routeResultSchema.parse(result)).toMatchObject({ lastPortLocode: 'NLRTM', speedKn: 12.5 });
  const distances = result.variants.map(variant => variant.distanceNm);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  const [shortest] = result.variants;
  expect(shortest.fuelT).toBeCloseTo((30 * shortest.distanceNm) / 12.5 / 24, 2);
  expect(shortest.co2T).toBeCloseTo(shortest.fuelT * 3.206, 2);
  expect(shortest.etsShare).toBe(0.5);
  expect(shortest.allowancesT).toBeCloseTo(shortest.fuelT * 3.2551 * 0.5, 2);
  expect(shortest.ecaNm).toBeGreaterThan(300);
  expect(shortest.warnings.map(warning => warning.kind)).toContain('war');

  const round = await ada.post('/routes', { ...ends, ...SAILING, avoid: ['Suez'] });
  expect(round.variants.flatMap(variant => variant.via)).not.toContain('suez');

  await test.step('a Pacific route is cut at 180° with no gap (B39)', async () => {
    const from = { lat: 29.351375, lon: -94.572149 };
    const to = { lat: 39.368279, lon: 117.421875 };
    const { variants } = await ada.post('/routes', { from, to, ...SAILING, avoid: ['suez'] });
    expect(variants[0]).toMatchObject({ via: ['panama'], etsShare: null });
    const [east, west] = variants[0].polyline.coordinates;
    expect([east.at(-1), west[0][0]]).toEqual([[-180, west[0][1]], 180]);
    const steps = [east, west].flatMap(line =>
      line.slice(1).map(([lon], at) => Math.abs(lon - line[at][0])),
    );
    expect(Math.max(...steps)).toBeLessThan(2);
  });

  await test.step('bad input is refused by its cause', async () => {
    for (const [change, status, message] of [
      [{ speedKn: 0 }, 400, /^Enter a speed between 1 and 30 kn$/],
      [{ speedKn: 31 }, 400, /^Enter a speed between 1 and 30 kn$/],
      [{ consumptionTPerDay: -1 }, 400, /consumption/],
      [{ avoid: ['sues'] }, 400, /"sues" is not a passage/],
      [{ fromLocode: undefined }, 400, /to start from/],
      [{ to: { lat: 1, lon: 1 } }, 400, /not both/],
      [{ destLocode: 'XXNOP' }, 404, /Port XXNOP not found/],
      [{ imo }, 404, /Vessel not found/],
      [{ destLocode: 'NLRTM' }, 422, /same place/],
      [{ fromLocode: undefined, from: { lat: 40.4, lon: -3.7 } }, 422, /start is inland/],
      [
        { destLocode: 'GRPIR', avoid: ['suez', 'gibraltar'] },
        422,
        /^No route with these restrictions$/,
      ],
    ]) {
      const answer = await ada.attempt('POST', '/routes', { ...ends, ...SAILING, ...change });
      expect([answer.status, answer.body.error?.message]).toEqual([
        status,
        expect.stringMatching(message),
      ]);
    }
  });
});

test('a vessel brings her position, size and speed, until her position is stale (B13)', async ({
  roadstead,
}) => {
  const ada = await roadstead.person('Ada');
  const toSingapore = more => ada.attempt('POST', '/routes', { imo, destLocode: 'SGSIN', ...more });
  await roadstead.hear(
    staticSentence({ mmsi, imo, shipType: 80, loaM: 333, beamM: 60, draughtM: 22 }),
  );
  expect((await toSingapore()).body.error.code).toBe('no_position');

  await roadstead.hear('!AIVDM,1,1,,A,13m62@EP?w0BRQPMfMl>4?wp0000,0*49');
  const { body } = await toSingapore();
  expect(body).toMatchObject({ imo, speedKn: 12, consumptionTPerDay: 47 });
  expect(body.variants[0].polyline.coordinates[0]).toEqual([4.05, 51.95]);
  expect(body.leftOut[0].passage).toBe('suez');
  expect((await toSingapore({ draughtM: 11 })).body.variants[0].via).toContain('suez');

  roadstead.clock.advance(49 * HOUR);
  expect((await toSingapore()).body.error.code).toBe('position_stale');
  expect((await toSingapore({ fromLocode: 'NLRTM' })).status).toBe(200);
});

test('her port calls set the ETS share, unless the user names the last port', async ({
  roadstead,
}) => {
  const ada = await roadstead.person('Ada');
  const now = roadstead.clock.now();
  const report = (place, at, sogKn, navStatus) =>
    roadstead.hear(
      positionSentence({ mmsi, lat: place.lat, lon: place.lon, at, sogKn, navStatus }),
    );
  async function call(locode, at) {
    const port = await ada.get(`/ports/${locode}`);
    for (const minutes of [0, 10, 300]) await report(port, at + minutes * MINUTE, 0, 5);
    await report({ lat: 36, lon: -7 }, at + 15 * HOUR, 14);
  }
  async function toRotterdam(more) {
    const { lastPortLocode, variants, ets } = await ada.post('/routes', {
      imo,
      destLocode: 'NLRTM',
      ...more,
    });
    return [lastPortLocode, variants[0].etsShare, ets.outcomes.map(each => each.owedShare)];
  }
  await roadstead.hear(staticSentence({ mmsi, imo, shipType: 70, at: now - 2 * DAY }));
  await report({ lat: 36, lon: -4 }, now - 47 * HOUR, 14);
  expect(await toRotterdam()).toEqual([null, null, [1, 0.5]]);

  await call('ESALG', now - 40 * HOUR);
  expect(await toRotterdam()).toEqual(['ESALG', 1, [1]]);
  expect(await toRotterdam({ lastPortLocode: 'SGSIN' })).toEqual(['SGSIN', 0.5, [0.5]]);

  await call('MAPTM', now - 16 * HOUR);
  expect(await toRotterdam()).toEqual(['MAPTM', 0.5, [0.5]]);
  roadstead.server.services.fleet.byImo(imo).particulars.segment = 'Container';
  expect(await toRotterdam()).toEqual(['MAPTM', 0.5, [1]]);
});
