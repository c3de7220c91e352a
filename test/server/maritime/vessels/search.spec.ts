import fc from 'fast-check';
import { positionSentence, staticSentence } from '../../../../dev/nmea';
import { HOUR } from '../../../../domain/time';
import { describeHidden } from '../../../../domain/vessels/search';
import { searchNames } from '../../../../server/maritime/vessels/nameSearch';
import { particularsOf } from '../../../../server/maritime/vessels/particulars';
import { VesselIndex } from '../../../../server/maritime/vessels/vesselIndex';
import { expect, test } from '../../../support/server';
import { launchShips } from '../../../support/ships';

const searchAs = person => query => person.get(`/vessels/search?${new URLSearchParams(query)}`);
const namesIn = ({ items }) => items.map(vessel => vessel.name);

test('any one typo in a name is forgiven', () => {
  const typos = [
    (name, at, letter) => name.slice(0, at) + letter + name.slice(at + 1),
    (name, at, letter) => name.slice(0, at) + letter + name.slice(at),
    (name, at) => name.slice(0, at) + name.slice(at + 1),
    (name, at) => name.slice(0, at) + (name[at + 1] ?? '') + name[at] + name.slice(at + 2),
  ];
  const property = fc.property(
    fc.stringMatching(/^[A-Z]{4,8}( [A-Z0-9]{1,8}){0,2}$/),
    fc.constantFrom(...typos),
    fc.nat(),
    fc.constantFrom(...'AEQXZ'),
    (name, typo, at, letter) => {
      const heard = { id: 'v1', name, mmsi: null, shipType: null, formerNames: [] };
      const all = () => [{ ...heard, particulars: particularsOf(heard) }];
      const index = new VesselIndex({ all, onSaved() {}, onParticulars() {}, onRemoved() {} });
      return searchNames(index, typo(name, at % name.length, letter)).slots.length === 1;
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a vessel is found by her name, former name, IMO or MMSI', async ({ roadstead }) => {
  const search = searchAs(await roadstead.person('Ada'));
  const names = ['NORD STAR', 'NORD STARLING', 'NORD STAG', 'POLAR NORD', 'GOTEBORG', 'ALPHA'];
  const ships = await launchShips(
    roadstead,
    names.map(name => ({ name })),
  );
  const renamed = { ...ships[5], name: 'OMEGA' };
  await roadstead.hear(
    ...[1, 2].map(step => staticSentence({ ...renamed, at: Date.now() + step * 1000 })),
  );

  const answers = {
    '  nord   star ': ['NORD STAR', 'NORD STARLING'],
    'M/V Nordstar': ['NORD STAR', 'NORD STARLING'],
    nord: ['NORD STAG', 'NORD STAR', 'NORD STARLING', 'POLAR NORD'],
    'nord polar': ['POLAR NORD'],
    Göteborg: ['GOTEBORG'],
    gotebrog: ['GOTEBORG'],
    starlnig: ['NORD STARLING'],
    alpha: ['OMEGA'],
    [`IMO ${ships[0].imo}`]: ['NORD STAR'],
    [ships[1].mmsi]: ['NORD STARLING'],
    [ships[0].imo + 1]: [],
    '%': [],
    "'; DROP TABLE vessels": [],
  };
  for (const [q, found] of Object.entries(answers)) {
    expect(namesIn(await search({ q })), q).toEqual(found);
  }
});

test('filters combine, and count what they hide for lack of a value (B25)', async ({
  roadstead,
}) => {
  const ada = await roadstead.person('Ada');
  const search = searchAs(ada);
  const bulker = {
    segment: 'Bulk carrier',
    yearBuilt: 2015,
    dwt: 58_000,
    draftM: 12.8,
    flag: 'LR',
  };
  await launchShips(roadstead, [
    { name: 'BULKER', shipType: 70, loaM: 190, beamM: 32, draughtM: 12, register: bulker },
    { name: 'HEARD', shipType: 70, loaM: 190, beamM: 30 },
    { name: 'TANKER', shipType: 80, loaM: 250, beamM: 44, draughtM: 8 },
  ]);

  const modern = await search({ loaMin: 180, loaMax: 200, yearMin: 2015 });
  expect(namesIn(modern)).toEqual(['BULKER']);
  expect(describeHidden(modern.hidden)).toBe('1 vessel hidden: year built unknown');
  expect((await search({ segment: 'bulker' })).hidden.count).toBe(1);

  const answers = {
    'beamMin=31,5&beamMax=32': ['BULKER'],
    'draftMin=13': ['TANKER'],
    'dwtMin=50,000': ['BULKER'],
    'segment=tanker&segment=Cargo': ['HEARD', 'TANKER'],
    'subSegment=aframax,Supramax': ['BULKER', 'TANKER'],
    'flag=Liberia': ['BULKER'],
    'flag=mh&load=ballast': ['TANKER'],
    'q=&loaMin=&segment=': ['BULKER', 'HEARD', 'TANKER'],
    'q=tanker&loaMax=200': [],
  };
  for (const [query, found] of Object.entries(answers)) {
    expect(namesIn(await search(query)), query).toEqual(found);
  }
  for (const query of ['loaMin=long', 'loaMin=200&loaMax=100', 'sort=owner', 'cursor=x']) {
    expect((await ada.attempt('GET', `/vessels/search?${query}`)).status, query).toBe(400);
  }
});

test('pages of 200 hold each vessel once, in order, with unknown values last', async ({
  roadstead,
}) => {
  const search = searchAs(await roadstead.person('Ada'));
  const ships = await launchShips(
    roadstead,
    Array.from({ length: 950 }, (_, index) => ({
      name: index % 50 ? `PACIFIC TRADER ${100 + ((index * 37) % 400)}` : undefined,
      loaM: index % 9 ? 100 + (index % 7) : undefined,
    })),
  );
  for (const [sort, order] of [
    ['name', 'asc'],
    ['name', 'desc'],
    ['loaM', 'asc'],
    ['loaM', 'desc'],
  ]) {
    const pages = [await search({ sort, order })];
    while (pages.at(-1).next) pages.push(await search({ sort, order, cursor: pages.at(-1).next }));
    const found = pages.flatMap(page => page.items);
    const known = ships.flatMap(ship => ship[sort] ?? []).sort();
    const expected = order === 'asc' ? known : known.reverse();

    expect(pages.map(page => page.items.length)).toEqual([200, 200, 200, 200, 150]);
    expect(new Set(found.map(vessel => vessel.id)).size).toBe(pages[0].total);
    expect(found.map(vessel => vessel[sort])).toEqual(ships.map((_, at) => expected[at] ?? null));
  }
});

test('a vessel opens by IMO, MMSI or id, and her position goes stale', async ({ roadstead }) => {
  const ada = await roadstead.person('Ada');
  const [{ id, imo, mmsi }] = await launchShips(roadstead, [{ name: 'ALPHA' }]);
  for (const reference of [id, imo, mmsi]) {
    expect(await ada.get(`/vessels/${reference}`)).toMatchObject({
      id,
      flag: 'MH',
      dwt: null,
      position: { lat: 45, lon: -10, stale: false },
      state: { loadCondition: 'unknown' },
    });
  }
  expect((await ada.attempt('GET', '/vessels/9632820')).status).toBe(404);
  roadstead.clock.advance(49 * HOUR);
  expect((await ada.get(`/vessels/${imo}`)).position.stale).toBe(true);
});

test('a ship with no IMO opens and joins lists, and a base station is none (B03, B18)', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  await roadstead.hear(
    staticSentence({ mmsi: 244790070, name: 'MIA AMORE', shipType: 79, loaM: 110, beamM: 10 }),
    '!AIVDM,1,1,,B,4028iqT47wP00wGiNbH8H0700`2H,0*13',
  );
  const { items } = await searchAs(ada)({});
  expect(items).toMatchObject([{ imo: null, name: 'MIA AMORE', segment: 'Cargo', position: null }]);
  const list = { name: 'Barges', type: 'vessel', colour: '#112233', itemIds: ['244790070'] };
  expect((await ada.post('/lists', list)).itemIds).toEqual([items[0].id]);
  expect((await searchAs(ada)({ q: '2240998' })).total).toBe(0);
});

test('a record that turns out to be a known hull is listed once', async ({ roadstead }) => {
  const search = searchAs(await roadstead.person('Ada'));
  const [ship] = await launchShips(roadstead, [{ name: 'ALPHA', at: Date.now() - 100 * HOUR }]);
  const reflagged = { ...ship, mmsi: 257000001, at: undefined };
  await roadstead.hear(positionSentence(reflagged));
  expect((await search({})).total).toBe(2);
  await roadstead.hear(
    ...[1, 2].map(step => staticSentence({ ...reflagged, at: Date.now() + step * 1000 })),
  );
  expect((await search({})).items).toMatchObject([{ id: ship.id, flag: 'NO' }]);
});
