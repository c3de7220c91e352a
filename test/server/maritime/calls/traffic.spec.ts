import { positionSentence, staticSentence } from '../../../../dev/nmea';
import { isoTime } from '../../../../domain/time';
import { expect, test } from '../../../support/server';
import { hearAll, namesIn, QUAY, sailing } from '../ports/places';

test('a visit carries on through a restart, and its calls are listed newest first', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const her = sailing(1, 'ALPHA').anchor(30, 20.5).weigh(20).moor(19, 10);
  await hearAll(roadstead, her);
  await roadstead.restart();
  her.sentences.length = 0;
  await hearAll(roadstead, her.moor(9.5, 8.5).sail(8));

  const [first, left, berthed, sailed] = [30, 20, 19, 8].map(hours => isoTime(her.timeOf(hours)));
  const visit = { imo: her.imo, locode: 'NLRTM', portName: 'Rotterdam', visitAt: first };
  expect(await ada.get(`/vessels/${her.imo}/port-calls`)).toMatchObject({
    items: [
      { ...visit, area: 'berth', arrivedAt: berthed, departedAt: sailed, firstSeenInPort: false },
      { ...visit, area: 'anchorage', arrivedAt: first, departedAt: left, firstSeenInPort: true },
    ],
    next: null,
  });
});

test('a call survives a lost fix, and follows the hull once she names it (B14)', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const known = sailing(1, 'ALPHA');
  const mmsi = 538_000_001;
  const moored = (hoursAgo, place) =>
    positionSentence({ mmsi, ...place, sogKn: 0, at: known.timeOf(hoursAgo) });
  await hearAll(roadstead, known);
  await roadstead.hear(moored(1, QUAY), moored(0.5, QUAY), moored(0.25, { lat: 91, lon: 181 }));
  const naming = hoursAgo =>
    staticSentence({ mmsi, imo: known.imo, name: 'ALPHA', at: known.timeOf(hoursAgo) });
  await roadstead.hear(naming(-0.05), naming(-0.1));

  const { items } = await ada.get(`/vessels/${known.imo}/port-calls`);
  expect(items).toMatchObject([{ area: 'berth', departedAt: null }]);
  expect(namesIn(await ada.get('/ports/NLRTM/traffic'))).toEqual(['ALPHA']);
});

test('traffic keeps stale ships and service craft apart, and exports whole', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  await hearAll(
    roadstead,
    sailing(1, 'BERTHED').anchor(12, 6.5).weigh(6).moor(5),
    sailing(2, '=ALONGSIDE').moor(8),
    sailing(3, 'WAITING').anchor(2),
    sailing(4, 'PATIENT').anchor(20),
    sailing(5, 'SAILED').anchor(40, 30.5).weigh(30).moor(29, 20.5).sail(20),
    sailing(6, 'LONG GONE').moor(200, 190.5).sail(190),
    sailing(7, 'SILENT').moor(80, 70),
    sailing(8, 'TUG', { shipType: 52, loaM: 30, beamM: 10 }).moor(3),
    sailing(9, 'UPRIVER').lie(9, 0, { lat: 51.9, lon: 4.35 }, 5),
  );
  const traffic = query => ada.get(`/ports/NLRTM/traffic?${query}`);

  expect(await traffic('')).toMatchObject({ total: 3, staleCount: 1, serviceCraftCount: 1 });
  expect(namesIn(await traffic(''))).toEqual(['BERTHED', '=ALONGSIDE', 'UPRIVER']);
  expect(namesIn(await traffic('serviceCraft=true&sort=name&order=desc'))).toEqual([
    'UPRIVER',
    'TUG',
    'BERTHED',
    '=ALONGSIDE',
  ]);
  expect(namesIn(await traffic('stale=true'))).toEqual(['SILENT']);
  expect(namesIn(await traffic('view=anchorage'))).toEqual(['PATIENT', 'WAITING']);
  expect((await traffic('view=departures')).items).toMatchObject([
    { area: 'berth', vessel: { name: 'SAILED' } },
  ]);
  expect(namesIn(await ada.get('/ports/NLVLA/traffic'))).toEqual(['UPRIVER']);
  expect((await ada.attempt('GET', '/ports/ZZZZZ/traffic')).status).toBe(404);

  const lines = (await ada.get('/ports/NLRTM/traffic.csv')).trim().split('\r\n');
  expect(lines).toHaveLength(9);
  expect(lines).toContainEqual(expect.stringMatching(/^In port,'=ALONGSIDE,.*,8,Moored,$/));
});
