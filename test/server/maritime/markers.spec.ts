import { positionSentence, staticSentence } from '../../../dev/nmea';
import { fleetMarkersSchema, MARKER_SHAPES } from '../../../domain/map/vesselMarkers';
import { DAY, MINUTE } from '../../../domain/time';
import { SEGMENT_LEGEND } from '../../../domain/vessels/segments';
import { expect, test } from '../../support/server';

const ship = (number, name, shipType, lat, lon, more = {}) => {
  const report = {
    mmsi: 538000000 + number,
    name,
    shipType,
    lat,
    lon,
    sogKn: 12,
    cogDeg: 80,
    ...more,
  };
  return `${staticSentence(report)}\n${positionSentence(report)}`;
};

async function look(person, bbox, zoom) {
  const answer = fleetMarkersSchema.parse(
    await person.get(`/map/vessels?bbox=${bbox}&zoom=${zoom}`),
  );
  return answer.markers.map(([id, lon, lat, shape, rotation, entry, name]) => ({
    ...{ id, lon, lat, rotation, name },
    shape: MARKER_SHAPES[shape],
    legend: SEGMENT_LEGEND[entry].label,
  }));
}

test('a marker shows what a ship is and how she lies, and follows her (B21)', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  await roadstead.hear(
    '!AIVDM,1,1,,A,13m62@EP000BRQPMfMl0b`Mp0000,0*3C',
    ship(1, 'UNDER WAY', 80, 51.99, 4.01, { headingDeg: 70 }),
    ship(2, 'ADRIFT', 70, 51.92, 4.01, { sogKn: 0.2 }),
  );
  const harbour = async () =>
    (await look(ada, '3.9,51.8,4.2,52.1', 10)).sort((a, b) => a.lat - b.lat);
  expect(await harbour()).toMatchObject([
    { name: 'ADRIFT', shape: 'dot', legend: 'Cargo' },
    { lat: 51.95, lon: 4.05, shape: 'hull', rotation: 270, legend: 'Type unknown' },
    { name: 'UNDER WAY', shape: 'arrow', rotation: 80, legend: 'Tanker' },
  ]);

  roadstead.clock.advance(2 * DAY + MINUTE);
  await roadstead.hear(ship(1, 'UNDER WAY', 80, 52.01234, 4.1));
  expect(await harbour()).toMatchObject([
    { legend: 'Position stale' },
    { legend: 'Position stale' },
    { lat: 52.01234, legend: 'Tanker' },
  ]);
});

test('a viewport may cross 180°, and a wrong one is refused', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  await roadstead.hear(
    ship(1, 'WEST', 70, -17, 179.5),
    ship(2, 'EAST', 70, -17, -179.5),
    ship(3, 'FAR', 70, -17, 0),
  );
  for (const bbox of ['179,-18,-179,-16', '179,-18,181,-16', '-181,-18,-179,-16']) {
    expect((await look(ada, bbox, 8)).map(({ name }) => name)).toEqual(['WEST', 'EAST']);
  }
  expect(await look(ada, '-400,-90,400,90', 14)).toHaveLength(3);
  for (const query of ['bbox=1,2,3', 'bbox=0,10,1,5', 'bbox=a,b,c,d', 'bbox=0,0,1,91', 'zoom=99']) {
    const { status, body } = await ada.attempt('GET', `/map/vessels?${query}`);
    expect([status, body.error.message]).toEqual([
      400,
      expect.stringMatching(/^Give (bbox|zoom) as/),
    ]);
  }
});

test('a crowd is thinned to its merchant ship, but a list never is', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  await roadstead.hear(
    ship(1, 'TUG', 52, 1.2, 103.8),
    ship(2, 'PILOT', 50, 1.2, 103.801),
    ship(3, 'TANKER', 80, 1.2, 103.802),
  );
  expect(await look(ada, '90,-10,120,10', 3)).toMatchObject([{ legend: 'Tanker' }]);
  expect(await look(ada, '103.79,1.19,103.81,1.21', 13)).toHaveLength(3);

  const layers = async () => (await ada.get('/map/lists?bbox=90,-10,120,10&zoom=3')).lists;
  const onMap = { colour: '#112233', showOnMap: true };
  expect(await layers()).toEqual([]);
  const craft = await ada.post('/lists', {
    ...onMap,
    name: 'Craft',
    type: 'vessel',
    itemIds: [538000001, 538000002],
  });
  await ada.post('/lists', { ...onMap, name: 'Ports', type: 'port', itemIds: ['SGSIN', 'NLRTM'] });
  expect(await layers()).toMatchObject([
    { name: 'Craft', colour: '#112233', vessels: { length: 2 } },
    { name: 'Ports', ports: [expect.arrayContaining(['SGSIN', 'Singapore'])] },
  ]);
  await ada.patch(`/lists/${craft.id}`, { showOnMap: false });
  expect(await layers()).toMatchObject([{ name: 'Ports' }]);
});

test('major ports come first, and their areas close in', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const [world, region, harbour] = await Promise.all(
    ['-180,-80,180,80&zoom=1', '0,50,8,54&zoom=6', '3.8,51.8,4.6,52.1&zoom=9'].map(view =>
      ada.get(`/map/ports?bbox=${view}`),
    ),
  );
  const locodes = ({ ports }) => ports.map(([locode]) => locode);
  expect(locodes(world)).toContain('CNSHA');
  expect(locodes(world)).not.toContain('BEOST');
  expect(locodes(region)).toEqual(expect.arrayContaining(['NLRTM', 'BEOST']));
  expect(region.areas).toEqual([]);
  expect(harbour.areas).toContainEqual(expect.objectContaining({ approximate: true }));
});
