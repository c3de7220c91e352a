import { HOUR } from '../../../../domain/time';
import { box, geoJson, spot } from '../../../support/geoJson';
import { expect, test as base } from '../../../support/server';

const test = base.extend({
  layers: async ({ roadstead }, use) => {
    roadstead.clock.set('2026-02-10T12:00Z');
    const user = await roadstead.person('Ada');
    const ofKind = async (kind, path) =>
      (await user.get(path)).items.filter(item => item.kind === kind);
    await use({
      user,
      load: (path, file) => roadstead.operator.attempt('PUT', `/operator/layers/${path}`, file),
      at: (kind, lat, lon, more = '') => ofKind(kind, `/layers/at?lat=${lat}&lon=${lon}${more}`),
      status: async kind => (await ofKind(kind, '/layers'))[0],
    });
  },
});

test('an ice chart imported by command keeps its own date', async ({ roadstead, layers }) => {
  expect(await layers.status('ice')).toMatchObject({ origin: 'none', updatedAt: null });
  const { named } = await roadstead.listen(layers.user);
  const chart = geoJson(
    box(170, 70, -170, 75, { CT: '92', SA: '87', POLY_TYPE: 'I' }),
    box(0, 70, 5, 75, { CT: 46 }),
    box(5, 70, 9, 75, { CT: '', POLY_TYPE: 'L' }),
    box(10, 70, 15, 75, { CT: 'thick' }),
  );
  const file = roadstead.file('chart_20201102T1800Z.geojson', chart);
  const { output } = await roadstead.command('import', 'layer:ice', file, '--source', 'Ice desk');
  expect(output).toMatch(/read 2 features; passed over 1[^]*outdated[^]*Refused 1: CT is not/);

  await expect.poll(() => named('layer:changed')).toHaveLength(1);
  expect(await layers.at('ice', 72, 180)).toMatchObject([
    {
      title: 'Very close ice',
      constraintText: 'Total concentration 10/10. The thickest is thin first-year ice (30–70 cm).',
      source: 'Ice desk',
      updatedAt: '2020-11-02T18:00:00.000Z',
      outdated: true,
    },
  ]);
  expect(await layers.at('ice', 72, 2)).toMatchObject([{ shade: 'open' }]);
  expect(await layers.at('ice', 72, 7)).toEqual([]);
  const tile = place => layers.user.get(`/layers/ice/tiles/${place}`);
  for (const place of ['4/0/3', '4/15/3']) expect(await tile(place)).toContain('veryClose');
  expect(await tile('4/4/3')).not.toContain('veryClose');
});

test('incidents fade with age, and the layer is outdated after 36 hours', async ({
  roadstead,
  layers,
}) => {
  const incident = (lat, date) => spot(45, lat, { date, description: `Boarded on ${date}` });
  await layers.load('piracy', geoJson(incident(12, '2026-02-03'), incident(12.05, '2024-01-05')));
  expect(await layers.at('piracy', 12, 45)).toMatchObject([
    { shade: 'month', outdated: false, constraintText: '3 Feb 2026.\nBoarded on 2026-02-03' },
    { shade: 'older' },
  ]);
  expect(await layers.at('piracy', 12, 45, '&radiusNm=1')).toHaveLength(1);
  roadstead.clock.advance(37 * HOUR);
  expect((await layers.status('piracy')).outdated).toBe(true);
  expect((await layers.status('inl')).outdated).toBe(false);
});

test('a built-in layer is replaced, survives bad files, and is restored', async ({
  roadstead,
  layers,
}) => {
  const rule = '<b>Notify</b> "underwriters"; DROP TABLE layers';
  const circular = geoJson(box(0, 0, 2, 2, { Name: 'Test Gulf', rule, season: '12-01/01-31' }));
  await layers.load('war?edition=JWLA-099&date=2026-02-01', circular);
  const before = await layers.status('war');
  expect(before).toMatchObject({ origin: 'loaded', updatedAt: '2026-02-01T00:00:00.000Z' });

  for (const [file, reason] of [
    ['', 'is empty'],
    ['<html>Sign in</html>', 'neither GeoJSON nor'],
    [circular.slice(0, 80), 'neither GeoJSON nor'],
    [geoJson(), 'holds no features'],
    [
      geoJson({ type: 'Feature', geometry: { type: 'Polygon', coordinates: [[1]] } }),
      'no usable shape',
    ],
  ]) {
    const { status, body } = await layers.load('war', file);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(reason)]);
  }
  await roadstead.restart();
  expect(await layers.status('war')).toEqual(before);
  expect(await layers.at('war', 12.5, 47)).toEqual([]);
  expect(await layers.at('war', 1, 1, '&date=2026-01-01')).toMatchObject([
    { id: 'war:test-gulf', shade: 'active', constraintText: expect.stringContaining(rule) },
  ]);
  expect(roadstead.server.services.layers.searchAreas('test gu')).toMatchObject([{ kind: 'war' }]);

  await roadstead.operator.delete('/operator/layers/war');
  expect(await layers.at('war', 12.5, 47)).toMatchObject([{ edition: 'JWLA-035' }]);
});

test('far inland, only listed countries answer', async ({ layers }) => {
  const titlesAt = async place =>
    (await layers.user.get(`/layers/at?${place}`)).items.map(({ title }) => title);
  expect(await titlesAt('lat=38&lon=-95')).toEqual([]);
  expect(await titlesAt('lat=23&lon=45')).toEqual(['Saudi Arabia']);
  expect(await titlesAt('lat=47.7&lon=-87.5')).toContain('North American ECA');
  expect((await layers.user.attempt('GET', '/layers/at?lat=&lon=4')).status).toBe(400);
});

test('weather is read from grib2json and from CSV', async ({ layers }) => {
  const grid = { nx: 4, ny: 3, lo1: 0, la1: 60, la2: -60, dx: 90, dy: 60, parameterCategory: 2 };
  const message = (parameterNumber, forecastTime, northRow) => ({
    header: { ...grid, parameterNumber, forecastTime, refTime: '2026-02-10T06:00:00.000Z' },
    data: [...northRow, ...Array(8).fill(0)],
  });
  const calm = [0, 0, 0, 0];
  const forecasts = [message(2, 48, calm), message(2, 6, [10, 0, 0, 20]), message(3, 6, calm)];
  await layers.load('weather', JSON.stringify(forecasts));
  expect(await layers.at('weather', 60, -45)).toMatchObject([
    {
      constraintText:
        'Wind 29 kn from W (270°), force 7.\nWave height unknown.\nValid for 10 Feb 12:00 UTC.',
      updatedAt: '2026-02-10T06:00:00.000Z',
    },
  ]);

  const rows = '\n50;179;20;0;2,0\n50;-179;20;0;4,0\n52;179;20;0;2,0\n52;-179;20;0;4,0';
  const header = speed => `Latitude;Longitude;${speed};Wind direction;Wave height (m)`;
  const unclear = await layers.load('weather', header('Wind speed') + rows);
  expect(unclear.body.error.message).toContain('names no unit');
  await layers.load('weather', header('Wind speed (kn)') + rows);
  expect((await layers.at('weather', 51, 180))[0].constraintText).toBe(
    'Wind 20 kn from N (000°), force 5.\nSignificant wave height 3.0 m.',
  );
  expect(await layers.at('weather', 51, 0)).toEqual([]);
  expect((await layers.status('weather')).shades).toContain('waves3');
});
