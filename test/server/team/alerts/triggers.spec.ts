import { travel } from '../../../../domain/geo';
import { box, feedOf, launchShip, line, minutes, mooredAt } from '../../../support/alerts';
import { expect, test } from '../../../support/server';

test.use({ settings: { FEED_SILENCE_SECONDS: '86400' } });

async function begin(roadstead, particulars) {
  roadstead.clock.set(minutes(600));
  const ada = await roadstead.admin();
  return { ada, ship: await launchShip(roadstead, ada, particulars) };
}

test('a port rule fires once a visit, with a range after a gap', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const ship = await launchShip(roadstead, ada);
  const rotterdam = await ada.get('/ports/NLRTM');
  await ship.rule('arrive', 'port', 'nl rtm');
  await ship.rule('arrive', 'port', 'SGSIN');
  await ship.rule('depart', 'port', 'any');
  await ship.sail(...mooredAt(rotterdam, -6), ...mooredAt(rotterdam, 0), [4320, 43.5, -9.8]);
  await ship.sail([8700, 52.1, 3.2], [8990, rotterdam.lat + 0.01, rotterdam.lon, 5]);
  await ship.sail(...mooredAt(rotterdam, 9000));
  expect(await feedOf(ada)).toEqual([
    'At Rotterdam, first seen in port',
    'Left Rotterdam between 10 Mar 12:03 and 13 Mar 12:00 UTC',
    'Arrived at Rotterdam',
  ]);
});

test('a ship swinging on a boundary arrives once, stays, and waits once (B28)', async ({
  roadstead,
}) => {
  const { ada, ship } = await begin(roadstead);
  const geometry = box(51.94, 51.96, 4.04, 4.06);
  const area = { type: 'Feature', geometry, properties: { locode: 'NLRTM', kind: 'anchorage' } };
  const file = roadstead.file('roads.geojson', JSON.stringify(area));
  expect(await roadstead.command('import', 'port-areas', file)).toMatchObject({ failed: false });
  for (const trigger of ['arrive', 'depart']) {
    await ship.rule(trigger, 'anchorage', 'NLRTM');
    await ship.rule(trigger, 'region', geometry);
  }
  await ship.rule('anchorWait', 'anchorage', 'any', { hours: '1,5' });
  const lats = [51.9598, 51.9599, 51.9601, 51.9599, 51.9598, 51.9601];
  await ship.sail(...lats.map((lat, step) => [3 * step, lat, 4.05, 0.3]));
  await roadstead.restart();
  await ship.sail(...[60, 95, 120].map(minute => [minute, 51.9599, 4.05, 0.3]));
  expect((await feedOf(ada)).sort()).toEqual([
    'At Rotterdam anchorage, first seen in port',
    'First seen in the drawn area',
    'Has waited 1 h 35 min at anchor off Rotterdam',
  ]);
});

test('leaving comes before entering, and passing through counts (B29, B30)', async ({
  roadstead,
}) => {
  const { ada, ship } = await begin(roadstead);
  const a = await ada.post('/regions', { name: 'A', geometry: box(51.94, 51.96, 4.04, 4.06) });
  const b = await ada.post('/regions', { name: 'B', geometry: box(51.94, 51.96, 4.06, 4.08) });
  await ship.rule('arrive', 'region', b.id);
  await ship.rule('depart', 'region', a.id);
  await ship.sail([0, 51.95, 4.05, 8], [8, 51.95, 4.078, 8]);

  const other = await launchShip(roadstead, ada, { mmsi: 257000002 });
  await other.rule('arrive', 'region', a.id);
  await other.sail([0, 51.95, 4], [18, 51.95, 4.1]);
  await ada.put(`/regions/${a.id}`, { name: 'A', geometry: box(51, 53, 3, 5) });
  await other.sail([20, 51.95, 4.11]);
  expect(await feedOf(ada)).toEqual([
    'Left A',
    'Entered B',
    'In and out of A: passed through between 12:00 and 12:18 UTC',
  ]);
});

test('lines, drawn areas, sea areas and layer areas fire, also across 180°', async ({
  roadstead,
}) => {
  const { ada, ship } = await begin(roadstead);
  await ship.rule('lineCross', 'line', line([179.5, 51], [-179.5, 51]));
  await ship.rule('arrive', 'region', box(51.2, 51.4, 179.8, -179.8));
  await ship.rule('arrive', 'region', 'sea:bering-sea');
  await ship.rule('lineCross', 'line', line([0, 50], [0, 53]));
  const wavering = [
    [30, 51.002, -179.99],
    [31, 50.999, -179.99],
    [32, 51.002, -179.99],
  ];
  await ship.sail([0, 50.9, 179.95], ...wavering, [60, 51.1, 179.99], [120, 51.3, -179.95]);
  await ship.sail([400, 52.2, -179.9]);
  expect(await feedOf(ada)).toEqual([
    expect.stringMatching(/^Crossed the line northbound at 51°00.00′N 179°59.\d\d′W$/),
    'Entered the drawn area',
    'Entered Bering Sea between 14:00 and 18:40 UTC',
  ]);

  const other = await launchShip(roadstead, ada, { mmsi: 257000002 });
  const { items } = await ada.get('/regions?q=north sea');
  const eca = items.find(({ id }) => id.startsWith('eca:'));
  await other.rule('arrive', 'region', eca.id);
  await other.sail([500, 49.3, -5.1], [540, 49.3, -4.9]);
  expect((await feedOf(ada)).at(-1)).toBe(`Entered ${eca.name}`);
});

test('a destination fires once for each port in a voyage', async ({ roadstead }) => {
  const { ada, ship } = await begin(roadstead, { destination: 'SINGAPORE' });
  await ship.rule('destSet', 'port', 'any');
  for (const [minute, destination] of [
    'SG SIN',
    'ROTTERDAM',
    'NLRTM',
    'ORDERS',
    'NL RTM',
  ].entries()) {
    await ship.broadcast(minute, { destination });
  }
  await ship.sail(...mooredAt(await ada.get('/ports/DEHAM'), 10));
  await ship.broadcast(20, { destination: '' });
  await ship.broadcast(21, { destination: 'DEHAM>NLRTM' });
  expect(await feedOf(ada)).toEqual(Array(2).fill('Set her destination to Rotterdam (NLRTM)'));
});

test('a predicted destination fires only for a rule that asks', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const ship = await launchShip(roadstead, ada);
  const [rotterdam, aberdeen] = [await ada.get('/ports/NLRTM'), await ada.get('/ports/GBABD')];
  const calls = [rotterdam, aberdeen, rotterdam, aberdeen];
  await ship.sail(...calls.flatMap((port, leg) => mooredAt(port, 3000 * leg)));
  await expect.poll(async () => (await ship.state()).predictedDestLocode).toBe('NLRTM');
  await ship.rule('destSet', 'port', 'GBABD');
  await ship.rule('destSet', 'port', 'GBABD', { includePredicted: true });
  await ship.sail(...mooredAt(rotterdam, 12_000), [13_000, 54, 2, 12, { cogDeg: 325 }]);
  await expect
    .poll(() => feedOf(ada))
    .toEqual([
      'Predicted to be bound for Aberdeen. From Rotterdam, she went there 2 times in 2, and her course agrees',
    ]);
});

test('an ETA slips once, and a silence fires once', async ({ roadstead }) => {
  const { ada, ship } = await begin(roadstead, { destination: 'LISBON' });
  let at = { lat: 38.6, lon: -20 };
  const step = (minute, sogKn) => {
    at = travel(at, 90, sogKn);
    return [minute, at.lat, at.lon, sogKn, { cogDeg: 88 }];
  };
  await ship.sail(step(300, 14), step(360, 14));
  await ship.rule('etaSlip', 'port', 'any', { hours: 6 });
  await ship.rule('silent', undefined, undefined, { hours: 6 });
  await ship.sail(step(420, 13.5), step(480, 7), step(540, 7));
  const slipped = expect.stringMatching(/^Calculated ETA at Lisbon slipped by 1\d h/);
  await expect.poll(() => feedOf(ada)).toEqual([slipped]);

  roadstead.clock.set(minutes(540 + 7 * 60));
  const both = [slipped, expect.stringMatching(/^Silent for 7 h, last heard at 38°/)];
  await expect.poll(() => feedOf(ada)).toEqual(both);
  const [silent] = (await ada.get('/alerts')).items;
  await ada.patch(`/alerts/${silent.id}`, { enabled: true });
  await ship.broadcast(950, { draughtM: 8 });
  expect(await feedOf(ada)).toEqual(both);
});
